import type { Point } from '../contract';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS = Math.PI / 180;

export function distanceMeters(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord =
    north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** "450 m" or "1.2 km" */
export function formatDistance(meters: number): string {
  if (meters < 995) {
    return `${Math.round(meters / 10) * 10} m`;
  }
  return `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
}
