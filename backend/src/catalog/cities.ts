import { distanceMeters, foldText, type City, type Point } from '@trip-planner/rules';
import { refuse } from '../tables/data-faults';

/** No attraction lies farther than this from its city's point. */
export const CITY_REACH_METERS = 40_000;

export function nearestCity(cities: readonly City[], point: Point): City | undefined {
  return cities
    .map(city => ({ city, meters: distanceMeters(city, point) }))
    .filter(({ meters }) => meters <= CITY_REACH_METERS)
    .sort((a, b) => a.meters - b.meters)[0]?.city;
}

export function cityCalled(cities: readonly City[], idOrName: string): City {
  const folded = foldText(idOrName);
  return (
    cities.find(city => foldText(city.id) === folded || foldText(city.name) === folded) ??
    refuse(`There is no city "${idOrName}".`)
  );
}
