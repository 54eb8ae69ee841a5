import { distanceMeters, pointSchema, type City, type Point } from '@trip-planner/rules';
import { refuse } from '../../tables/data-faults';
import type { Place } from '../place';
import { nameKey, type PlaceFinder } from '../place-finder';
import type { ImportRow } from './import-row';

const SAME_PLACE_METERS = { building: 500, wide: 2500 };

/** The surest first. */
const EVIDENCE = ['id', 'osmRef', 'wikidataAndName', 'wikidata', 'name', 'nickname'] as const;

export interface Match {
  place: Place;
  by: (typeof EVIDENCE)[number];
  meters: number;
}

export function surerFirst(a: Match, b: Match): number {
  return EVIDENCE.indexOf(a.by) - EVIDENCE.indexOf(b.by) || a.meters - b.meters;
}

export function pointOf({ fields }: ImportRow): Point | undefined {
  return pointSchema.safeParse(fields).data;
}

/** An alias, or the short name in an id, may as well be a part's: the towers of "Notre Dame". */
function hasProperName({ name, localName }: Place, { names }: ImportRow): boolean {
  return [name, localName].some(own => own && names.map(nameKey).includes(nameKey(own)));
}

/** The place that a row is about: by an id, or else by its name and how near it lies. */
export function matchRow(
  row: ImportRow,
  city: City | undefined,
  finder: PlaceFinder,
): Match | undefined {
  const known = finder.byId(row.id);
  if (known) {
    return { place: known, by: 'id', meters: 0 };
  }
  const point = pointOf(row);
  const matches = (places: Place[], by: Match['by']): Match[] =>
    places.map(place => ({ place, by, meters: point ? distanceMeters(place, point) : 0 }));
  const isNear = ({ place, meters }: Match): boolean =>
    meters <= SAME_PLACE_METERS[place.wide ? 'wide' : 'building'];
  const { osmRef, wikidata } = row.fields;
  const named = finder.byNames(row.names).filter(place => !city || place.cityId === city.id);
  const sameItem = finder.byRef(wikidata);
  // Neighbours can share a name, such as a church and its square, but never two Wikidata items.
  const namesakes = named
    .filter(place => !wikidata || !place.wikidata)
    .filter(place => !row.mayBorrowName || place.category === row.whenNew?.category);
  const properly = namesakes.filter(place => !row.fromOsm || hasProperName(place, row));
  const [best, next] = [
    ...matches(finder.byRef(osmRef), 'osmRef'),
    ...matches(
      sameItem.filter(place => named.includes(place)),
      'wikidataAndName',
    ).filter(isNear),
    ...matches(sameItem, 'wikidata').filter(isNear),
    ...matches(point || !row.fromOsm ? properly : [], 'name').filter(isNear),
    ...matches(point && row.fromOsm ? namesakes : [], 'nickname').filter(isNear),
  ].sort(surerFirst);
  if (!point && best?.by === 'name' && next) {
    refuse(`"${row.names[0]}" could be ${best.place.id} or ${next.place.id}. Give its id.`);
  }
  return best;
}
