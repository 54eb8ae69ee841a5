import type { Catalog } from '../catalog';
import type { Stop } from '../contract';
import { passedLimit, stopMinutes, stopName } from '../itinerary';
import { followRoute } from './route';
import { dayNumber, type TimedDay } from './timeline';
import { legBetween } from './travel';
import { FAULT, toVisit, type Problem, type Visit } from './visit';

// What each drawback is worth in minutes of travel when slots are compared.
const MINUTES_PER_FAULT = 30;
const EMPTY_DAY_MINUTES = 12;
const RELAXED_DAY_VISIT_MINUTES = 450;
const CROWDING_RATE = 0.1;
const LATE_RATE = 0.2;
const SIGHTS_END_BY = 19.5 * 60;
const EVENINGS_END_BY = 23 * 60;

export interface Slot {
  dayIndex: number;
  position: number;
  after: Stop | undefined;
  start: number;
  addedTravelMinutes: number;
  /** The new stop's own warning there. */
  problem: Problem | null;
  /** Whether the day has a warning that it lacked before, on this stop or another. */
  addsWarning: boolean;
  /** For comparing slots; lower is better. */
  cost: number;
}

/** The travel that a visit adds at each position. */
function detours(day: TimedDay, { point }: Visit): number[] {
  const toStops = day.visits.map(visit =>
    point && visit.point ? legBetween(point, visit.point).minutes : 0,
  );
  let there = day.origin && point ? legBetween(day.origin, point).minutes : 0;
  return Array.from({ length: day.steps.length + 1 }, (_, position) => {
    there = day.visits[position - 1]?.point ? (toStops[position - 1] ?? 0) : there;
    let next = position;
    while (next < day.visits.length && !day.visits[next]?.point) {
      next++;
    }
    return point ? there + (toStops[next] ?? 0) - (day.steps[next]?.leg?.minutes ?? 0) : 0;
  });
}

function tryPosition(day: TimedDay, visit: Visit, position: number, dayCost: number): Slot {
  const visits = [...day.visits.slice(0, position), visit, ...day.visits.slice(position)];
  const route = followRoute(visits, day.start, day.origin);
  const { start = day.start, end = day.start, problem = null } = route.steps[position] ?? {};
  const addedTravelMinutes = Math.max(0, route.travelMinutes - day.travelMinutes);
  const addedFaults = Math.max(route.faults - day.faults, problem ? FAULT.warning : 0);
  const late =
    Math.max(0, end - (visit.evening ? EVENINGS_END_BY : SIGHTS_END_BY)) +
    Math.max(0, route.end - Math.max(day.end, EVENINGS_END_BY));
  // A lunch goes where the morning ends, not where it would have to be waited for.
  const idle = visit.lunch ? Math.abs((route.steps[position]?.arrival ?? 0) - 12.5 * 60) : 0;
  return {
    dayIndex: day.dayIndex,
    position,
    after: day.day.stops[position - 1],
    start,
    addedTravelMinutes,
    problem,
    addsWarning: problem !== null || route.warningCount > day.warningCount,
    cost:
      dayCost + addedTravelMinutes + addedFaults * MINUTES_PER_FAULT + (late + idle) * LATE_RATE,
  };
}

/**
 * Where a stop fits best among these days of its city, or null when none has room. Stops that are
 * already there keep their order.
 */
export function findBestSlot(days: readonly TimedDay[], stop: Stop, catalog: Catalog): Slot | null {
  const minutes = stopMinutes(stop, catalog);
  const candidates = days
    .filter(day => !passedLimit(day.dayIndex, day.visits.length + 1, day.visitMinutes + minutes))
    .flatMap(day => {
      const visit = toVisit(stop, day.date, catalog);
      const crowding = Math.max(0, day.visitMinutes + minutes - RELAXED_DAY_VISIT_MINUTES);
      const dayCost = day.visits.length === 0 ? EMPTY_DAY_MINUTES : crowding * CROWDING_RATE;
      const closed = visit.doors?.length === 0 ? FAULT.warning * MINUTES_PER_FAULT : 0;
      return detours(day, visit).map((detour, position) => ({
        day,
        visit,
        position,
        dayCost,
        floor: dayCost + closed + detour,
      }));
    })
    // A later position wins a tie, since it moves fewer times.
    .sort((a, b) => a.floor - b.floor || b.position - a.position);

  let best: Slot | null = null;
  for (const { day, visit, position, dayCost, floor } of candidates) {
    if (best && floor >= best.cost) {
      break;
    }
    const slot = tryPosition(day, visit, position, dayCost);
    best = best && best.cost <= slot.cost ? best : slot;
  }
  return best;
}

/** "after Pantheon, +4 min" */
export function describeSlotWithinDay(slot: Slot, catalog: Catalog): string {
  const place = slot.after ? `after ${stopName(slot.after, catalog)}` : 'first stop';
  return slot.addedTravelMinutes > 0 ? `${place}, +${slot.addedTravelMinutes}\u00A0min` : place;
}

/** "Day 2, after Pantheon, +4 min" */
export function describeSlot(slot: Slot, catalog: Catalog): string {
  return `${dayNumber(slot.dayIndex)}, ${describeSlotWithinDay(slot, catalog)}`;
}

const SLOT_PROBLEMS: Record<Problem, string> = {
  closed: 'Closed that day',
  beforeOpening: 'Not open yet',
  pastClosing: 'Closes too soon',
  missesFixedTime: 'Misses its fixed time',
};

/** The warning that the slot would bring, in a few words, or null. */
export function describeSlotProblem({ problem, addsWarning }: Slot): string | null {
  if (problem) {
    return SLOT_PROBLEMS[problem];
  }
  return addsWarning ? 'Makes another stop late' : null;
}

export function daysInCity(days: readonly TimedDay[], cityId: string): TimedDay[] {
  return days.filter(day => day.cityId === cityId);
}
