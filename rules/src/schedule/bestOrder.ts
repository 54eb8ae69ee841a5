import type { Point } from '../contract';
import type { Edit } from '../itinerary';
import { followRoute, type Route } from './route';
import type { TimedDay } from './timeline';
import { legBetween } from './travel';
import { arrive, deadlineOf, faultsOf, type Visit } from './visit';

// Minutes never reach this, so the three parts of a score cannot spill into each other.
const SCORE_BASE = 100_000;

/**
 * Lower is better: faults first, then the day's end (visits are given, so that is travel plus
 * waiting), then travel alone, which decides where a fixed time pins the end.
 */
function score(faults: number, end: number, travelMinutes: number): number {
  return (faults * SCORE_BASE + end) * SCORE_BASE + travelMinutes;
}

export function routeScore(route: Route): number {
  return score(route.faults, route.end, route.travelMinutes);
}

/** `legs[from * size + to]`, where `from` may also be `size`, for the origin. */
function legTable(visits: readonly Visit[], origin: Point | undefined): number[] {
  return [...visits.map(visit => visit.point), origin].flatMap(from =>
    visits.map(({ point }) => (from && point ? legBetween(from, point).minutes : 0)),
  );
}

/** `least[left * (size + 1) + from]`: the least travel through the set `left`, hours aside. */
function leastTravelTable(visits: readonly Visit[], legs: readonly number[]): Int32Array {
  const size = visits.length;
  const least = new Int32Array((1 << size) * (size + 1));
  for (let left = 1; left < 1 << size; left++) {
    const row = left * (size + 1);
    least.fill(SCORE_BASE, row, row + size + 1);
    for (let next = 0; next < size; next++) {
      if (left & (1 << next)) {
        const restRow = (left ^ (1 << next)) * (size + 1);
        const moves = visits[next]!.point !== undefined;
        for (let from = 0; from <= size; from++) {
          const travel = legs[from * size + next]! + least[restRow + (moves ? next : from)]!;
          if (travel < least[row + from]!) {
            least[row + from] = travel;
          }
        }
      }
    }
  }
  return least;
}

/** The exact best order, by branch and bound. The given order wins a tie. */
export function bestVisitOrder(
  visits: readonly Visit[],
  start: number,
  origin?: Point,
): readonly Visit[] {
  const size = visits.length;
  const legs = legTable(visits, origin);
  const leastTravel = leastTravelTable(visits, legs);
  const deadlines = visits.map(deadlineOf);
  const daytime = visits.reduce((set, visit, at) => (visit.evening ? set : set | (1 << at)), 0);
  const reached = new Map<number, number>();
  const path: Visit[] = [];
  let best = visits;
  let bestScore = routeScore(followRoute(visits, start, origin));

  function explore(
    left: number,
    from: number,
    now: number,
    minutesLeft: number,
    faults: number,
    travel: number,
  ): void {
    let certainFaults = faults;
    for (let at = 0; at < size; at++) {
      if (left & (1 << at) && now > deadlines[at]!.deadline) {
        certainFaults += deadlines[at]!.faults;
      }
    }
    const state = left * (size + 1) + from;
    const travelLeft = leastTravel[state]!;
    const floor = score(certainFaults, now + minutesLeft + travelLeft, travel + travelLeft);
    const moment = state * SCORE_BASE + now;
    if (floor >= bestScore || floor >= (reached.get(moment) ?? Infinity)) {
      return;
    }
    reached.set(moment, floor);
    if (left === 0) {
      bestScore = floor;
      best = [...path];
    }
    const closesTheDay = (left & daytime) === 0;
    for (let next = 0; next < size; next++) {
      if (left & (1 << next)) {
        const visit = visits[next]!;
        const leg = legs[from * size + next]!;
        const outcome = arrive(visit, now + leg, closesTheDay);
        path.push(visit);
        explore(
          left ^ (1 << next),
          visit.point ? next : from,
          outcome.start + visit.minutes,
          minutesLeft - visit.minutes,
          faults + faultsOf(visit, now + leg, outcome, closesTheDay),
          travel + leg,
        );
        path.pop();
      }
    }
  }

  explore(
    (1 << size) - 1,
    size,
    start,
    visits.reduce((sum, visit) => sum + visit.minutes, 0),
    0,
    0,
  );
  return best;
}

export interface BetterOrder {
  edit: Edit;
  route: Route;
}

/** The day's best order, or null when none beats the present one. */
export function findBetterOrder(day: TimedDay): BetterOrder | null {
  const order = bestVisitOrder(day.visits, day.start, day.origin);
  if (order === day.visits) {
    return null;
  }
  return {
    edit: {
      type: 'reorderDay',
      dayIndex: day.dayIndex,
      stopIds: order.map(visit => visit.stop.id),
    },
    route: followRoute(order, day.start, day.origin),
  };
}
