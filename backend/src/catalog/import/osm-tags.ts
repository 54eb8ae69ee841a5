import { withoutUnset, type Category, type PlaceKind, type Point } from '@trip-planner/rules';
import { attractionEntrySchema } from '../bundled/file-schemas';
import type { ImportRow, RowFields } from './import-row';

export type OsmTags = Record<string, string | undefined>;

/** The first line with one of a place's tags decides. `key=*` is any value. */
const SIGHTS: readonly [tags: string, Category, PlaceKind, visitMinutes: number][] = [
  ['tourism=museum', 'museums', 'museum', 90],
  ['tourism=gallery amenity=arts_centre', 'museums', 'gallery', 45],
  ['tourism=zoo', 'family', 'zoo', 150],
  ['tourism=aquarium', 'family', 'aquarium', 90],
  ['tourism=theme_park leisure=water_park', 'family', 'funfair', 240],
  ['natural=beach leisure=beach_resort', 'beaches', 'beach', 150],
  ['religion=muslim building=mosque', 'architecture', 'mosque', 30],
  ['religion=jewish building=synagogue', 'architecture', 'synagogue', 30],
  ['religion=shinto building=shrine', 'architecture', 'shrine', 30],
  ['religion=buddhist religion=hindu building=temple', 'architecture', 'temple', 30],
  ['religion=christian building=church building=cathedral', 'architecture', 'church', 30],
  ['amenity=place_of_worship', 'architecture', 'building', 30],
  ['historic=castle historic=fort', 'history', 'castle', 75],
  ['historic=palace historic=manor', 'history', 'palace', 75],
  ['historic=ruins historic=archaeological_site', 'history', 'ruins', 45],
  ['historic=city_gate', 'history', 'gate', 15],
  ['man_made=lighthouse', 'viewpoints', 'lighthouse', 30],
  ['amenity=fountain', 'architecture', 'fountain', 10],
  ['place=square', 'neighbourhoods', 'square', 20],
  ['historic=*', 'history', 'monument', 15],
  ['tourism=viewpoint natural=peak', 'viewpoints', 'hill', 20],
  ['leisure=garden', 'nature', 'garden', 45],
  ['leisure=park leisure=nature_reserve', 'nature', 'park', 60],
  ['amenity=marketplace', 'food', 'market', 60],
  ['amenity=restaurant amenity=food_court', 'food', 'restaurants', 75],
  ['amenity=cafe', 'food', 'cafe', 30],
  ['amenity=bar amenity=pub amenity=nightclub', 'nightlife', 'bars', 90],
  ['amenity=theatre', 'nightlife', 'theatre', 120],
  ['shop=mall shop=department_store', 'shopping', 'shops', 60],
  ['tourism=artwork', 'architecture', 'monument', 10],
  ['tourism=attraction', 'architecture', 'building', 30],
];

const NAME_BORROWERS =
  'shop=* office=* public_transport=* railway=* highway=bus_stop tourism=information tourism=hotel ' +
  'tourism=hostel tourism=guest_house tourism=apartment amenity=restaurant amenity=cafe amenity=bar ' +
  'amenity=pub amenity=nightclub amenity=fast_food amenity=ice_cream amenity=parking amenity=taxi ' +
  'amenity=bicycle_rental amenity=pharmacy amenity=cinema amenity=ferry_terminal';

const STEP_FREE: Record<string, string> = { yes: 'full', limited: 'partial', no: 'none' };

function hasAny(tags: OsmTags, wanted: string): boolean {
  return wanted.split(' ').some(tag => {
    const [key = '', value] = tag.split('=');
    return value === '*' ? tags[key] !== undefined : tags[key] === value;
  });
}

function sightOf(tags: OsmTags): RowFields {
  const [, category, kind, visitMinutes] = SIGHTS.find(([wanted]) => hasAny(tags, wanted)) ?? [];
  return { category, kind, visitMinutes, evening: category === 'nightlife' || undefined };
}

/** Mappers type freely, so a tag that does not fit its field is dropped. */
function fitting(values: Partial<Record<keyof RowFields, unknown>>): RowFields {
  const fields = Object.entries(values).flatMap(([field, value]) => {
    const { data } = attractionEntrySchema.shape[field as keyof RowFields].safeParse(value);
    return data === undefined ? [] : [[field, data]];
  });
  return Object.fromEntries(fields) as RowFields;
}

export function rowFromTags(
  where: string,
  osmRef: string | undefined,
  point: Partial<Point>,
  tags: OsmTags,
): ImportRow {
  const names = [tags['name:en'], tags.name, tags.alt_name, tags.official_name];
  const name = tags['name:en'] ?? tags.name;
  const street = tags['addr:street'] ?? tags['addr:place'];
  const address = street && [tags['addr:housenumber'], street].filter(Boolean).join(' ');
  return {
    where,
    fromOsm: true,
    mayBorrowName: hasAny(tags, NAME_BORROWERS) && tags.tourism !== 'attraction',
    names: names.flatMap(each => each || []),
    fields: fitting({
      lat: point.lat,
      lon: point.lon,
      osmRef,
      wikidata: tags.wikidata,
      hours: tags.opening_hours,
      address: address ?? tags['addr:full'],
    }),
    whenNew: withoutUnset({
      ...sightOf(tags),
      ...fitting({
        name,
        localName: tags.name === name ? undefined : tags.name,
        paid: (tags.fee ?? 'no') !== 'no',
        website: tags.website ?? tags['contact:website'],
        stepFree: STEP_FREE[tags.wheelchair ?? ''],
      }),
    }),
  };
}
