import { createHash } from 'node:crypto';
import {
  foldText,
  withoutUnset,
  type Category,
  type City,
  type PlaceKind,
} from '@trip-planner/rules';
import { nearestCity } from '../cities';
import type { Place } from '../place';
import type { PlaceFinder } from '../place-finder';
import type { ImportRow } from './import-row';
import { pointOf } from './match-row';

const USUAL_KIND: Record<Category, PlaceKind> = {
  beaches: 'beach',
  museums: 'museum',
  architecture: 'building',
  food: 'restaurants',
  nightlife: 'bars',
  history: 'monument',
  nature: 'park',
  viewpoints: 'hill',
  neighbourhoods: 'street',
  shopping: 'shops',
  family: 'funfair',
};
const LONGEST_SLUG = 60;

function freeId(name: string, city: City, finder: PlaceFinder): string {
  const slug =
    foldText(name)
      .slice(0, LONGEST_SLUG)
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? createHash('sha256').update(name).digest('hex').slice(0, 8);
  let id = `${city.id}-${slug}`;
  for (let count = 2; finder.byId(id); count++) {
    id = `${city.id}-${slug}-${count}`;
  }
  return id;
}

/** The place that an unmatched row starts from, or in words why it cannot be one. */
export function startNewPlace(
  row: ImportRow,
  namedCity: City | undefined,
  cities: readonly City[],
  finder: PlaceFinder,
): Place | string {
  const { name, category } = { ...row.whenNew, ...row.fields };
  const point = pointOf(row);
  if (!name || !point) {
    return `a new place needs ${name ? 'a point (lat from -90 to 90, lon from -180 to 180)' : 'a name'}`;
  }
  const city = namedCity ?? nearestCity(cities, point);
  if (!city) {
    return 'it lies in no city of the catalogue';
  }
  if (!category) {
    return row.fromOsm ? 'it is not tagged as a sight' : 'a new place needs a category';
  }
  const start = {
    kind: USUAL_KIND[category] ?? 'building',
    visitMinutes: 60,
    popularity: 1,
    paid: false,
    ...withoutUnset(row.whenNew ?? {}),
  };
  const id = row.id ?? freeId(name, city, finder);
  return { ...start, ...point, id, cityId: city.id, name, category } as Place;
}
