import type { Point } from '../contract';
import { distanceMeters } from '../geo';

// Estimates from straight-line distance. Streets are about a quarter longer than that line.
const STREET_FACTOR = 1.25;
const WALK_METERS_PER_MINUTE = 80;
const LONGEST_WALK_MINUTES = 22;
const RIDE_BOARDING_MINUTES = 18;
const CITY_RIDE_MINUTES_PER_KM = 3;
const OPEN_ROAD_MINUTES_PER_KM = 1.5;
const CITY_RIDE_KM = 6;

export interface Leg {
  mode: 'walk' | 'ride';
  minutes: number;
  meters: number;
}

export function walkMinutes(meters: number): number {
  return Math.max(1, Math.round((meters * STREET_FACTOR) / WALK_METERS_PER_MINUTE));
}

/** The straight-line reach of a walk, for rings on the map. */
export function walkReachMeters(minutes: number): number {
  return (minutes * WALK_METERS_PER_MINUTE) / STREET_FACTOR;
}

function estimateLeg(from: Point, to: Point): Leg {
  const meters = distanceMeters(from, to);
  const onFoot = walkMinutes(meters);
  if (onFoot <= LONGEST_WALK_MINUTES) {
    return { mode: 'walk', minutes: onFoot, meters };
  }
  const km = meters / 1000;
  const riding =
    Math.min(km, CITY_RIDE_KM) * CITY_RIDE_MINUTES_PER_KM +
    Math.max(0, km - CITY_RIDE_KM) * OPEN_ROAD_MINUTES_PER_KM;
  return { mode: 'ride', minutes: Math.round(RIDE_BOARDING_MINUTES + riding), meters };
}

// New dates, best slots and filling a city ask about the same few pairs again and again.
const knownLegs = new WeakMap<Point, WeakMap<Point, Leg>>();

export function legBetween(from: Point, to: Point): Leg {
  let legs = knownLegs.get(from);
  if (!legs) {
    knownLegs.set(from, (legs = new WeakMap()));
  }
  let leg = legs.get(to);
  if (!leg) {
    legs.set(to, (leg = estimateLeg(from, to)));
  }
  return leg;
}

const OVERLAND = { overheadMinutes: 45, kmPerHour: 100 };
const BY_AIR = { overheadMinutes: 240, kmPerHour: 750 };

/** Door to door between two cities, overland or by air, to the nearest quarter of an hour. */
export function journeyMinutes(from: Point, to: Point): number {
  const km = distanceMeters(from, to) / 1000;
  const ways = [OVERLAND, BY_AIR].map(way => way.overheadMinutes + (km / way.kmPerHour) * 60);
  return Math.round(Math.min(...ways) / 15) * 15;
}
