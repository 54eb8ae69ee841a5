import type { Point } from '../../contract';
import { legBetween, type Visit } from '../../schedule';

export function legMinutes(from: Point, to: Point): number {
  return legBetween(from, to).minutes;
}

/** From the nearest of the visits, or null where none has a point. */
export function minutesFrom(visits: readonly Visit[], to: Point): number | null {
  let least = Infinity;
  for (const { point } of visits) {
    least = point && point !== to ? Math.min(least, legMinutes(point, to)) : least;
  }
  return least === Infinity ? null : least;
}

/** The travel of a day without the visit `left`, and with `added` where it is least out of the way. */
export function travelWith(visits: readonly Visit[], left?: Visit, added?: Point): number {
  let travel = 0;
  let detour = Infinity;
  let here: Point | undefined;
  for (const visit of visits) {
    if (visit.point && visit !== left) {
      const leg = here ? legMinutes(here, visit.point) : 0;
      if (added) {
        const there = here ? legMinutes(here, added) : 0;
        detour = Math.min(detour, there + legMinutes(added, visit.point) - leg);
      }
      travel += leg;
      here = visit.point;
    }
  }
  return travel + (added && here ? Math.min(detour, legMinutes(here, added)) : 0);
}
