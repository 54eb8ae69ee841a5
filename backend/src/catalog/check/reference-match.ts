import { distanceMeters, formatDistance } from '@trip-planner/rules';
import { FaultList } from '../../tables/data-faults';
import { readDegrees } from '../../tables/numbers';
import { readTable } from '../../tables/table';
import type { Places } from '../bundled/bundled-places';
import { CITY_REACH_METERS } from '../cities';
import { POINT_HEADINGS } from '../import/catalog-csv';
import type { Place } from '../place';
import { PlaceFinder } from '../place-finder';

const SHAPE = {
  columns: { ...POINT_HEADINGS, name: [], city: [], nameEn: [], wikidata: [] },
  required: [['name', 'lat', 'lon']],
} as const;

const MISS_METERS = 250;

export interface ReferenceMatch {
  place: Place;
  /** "Row 12, Pantheon, Rome" */
  row: string;
  meters: number;
}

/** For each place, the nearest row that has its Wikidata id, or one of its names in its city. */
export function matchReference(text: string, { cities, places }: Places): ReferenceMatch[] {
  const finder = new PlaceFinder(places);
  const citiesById = new Map(cities.map(city => [city.id, city]));
  const nearest = new Map<Place, ReferenceMatch>();
  const faults = new FaultList();
  for (const { where, cells } of readTable(text, SHAPE).rows) {
    const { lat, lon, name, nameEn, wikidata } = cells;
    const point =
      lat &&
      lon &&
      faults.attempt(where, () => ({ lat: readDegrees(lat, 'lat'), lon: readDegrees(lon, 'lon') }));
    if (!point) {
      continue;
    }
    const named = finder
      .byNames([name, nameEn].flatMap(each => each ?? []))
      .filter(
        place => distanceMeters(citiesById.get(place.cityId) ?? place, point) <= CITY_REACH_METERS,
      );
    for (const place of [...finder.byRef(wikidata), ...named]) {
      const meters = distanceMeters(place, point);
      if (meters < (nearest.get(place)?.meters ?? Infinity)) {
        nearest.set(place, {
          place,
          row: [where, name, cells.city].filter(Boolean).join(', '),
          meters,
        });
      }
    }
  }
  faults.throwIfAny();
  return [...nearest.values()].sort((a, b) => a.meters - b.meters);
}

export function describeMatches(matches: readonly ReferenceMatch[], placeCount: number): string[] {
  const pinpointed = matches.filter(({ place }) => !place.wide);
  const misses = pinpointed.filter(({ meters }) => meters > MISS_METERS);
  const median = pinpointed[Math.floor(pinpointed.length / 2)]?.meters ?? 0;
  return [
    `${matches.length} of ${placeCount} attractions match (${Math.round((100 * matches.length) / placeCount)}%).`,
    `Of the ${pinpointed.length} that are not wide, ${pinpointed.length - misses.length} lie within ${MISS_METERS} m of their match. The median is ${Math.round(median)} m.`,
    ...misses.map(
      ({ place, row, meters }) =>
        `${place.id} is ${formatDistance(meters)} from its match (${row}).`,
    ),
  ];
}
