import type { Point, TimeRange } from '../contract';
import { legBetween, type Leg } from './travel';
import { arrive, faultsOf, type Problem, type Visit } from './visit';

export interface RouteStep {
  visit: Visit;
  /** From the last stop that has a point. Null for the first, and for a stop without one. */
  leg: Leg | null;
  arrival: number;
  start: number;
  end: number;
  problem: Problem | null;
}

/** A day's visits, taken in one order. */
export interface Route {
  steps: RouteStep[];
  end: number;
  travelMinutes: number;
  /** Weighted by `FAULT`. */
  faults: number;
  warningCount: number;
}

export function followRoute(visits: readonly Visit[], start: number, origin?: Point): Route {
  let eveningFrom = visits.length;
  while (visits[eveningFrom - 1]?.evening) {
    eveningFrom--;
  }
  const route: Route = { steps: [], end: start, travelMinutes: 0, faults: 0, warningCount: 0 };
  let here = origin;
  visits.forEach((visit, at) => {
    const leg = here && visit.point ? legBetween(here, visit.point) : null;
    const arrival = route.end + (leg?.minutes ?? 0);
    const outcome = arrive(visit, arrival, at >= eveningFrom);
    here = visit.point ?? here;
    route.end = outcome.start + visit.minutes;
    route.travelMinutes += leg?.minutes ?? 0;
    route.faults += faultsOf(visit, arrival, outcome, at >= eveningFrom);
    route.warningCount += outcome.problem ? 1 : 0;
    route.steps.push({
      visit,
      leg,
      arrival,
      start: outcome.start,
      end: route.end,
      problem: outcome.problem,
    });
  });
  return route;
}

/** The opening range in which a step starts, or the next one. Undefined once the last has closed. */
export function rangeFor({ visit, start }: RouteStep): TimeRange | undefined {
  return visit.doors?.find(([, close]) => start < close);
}

export function openingFor(step: RouteStep): number {
  return rangeFor(step)?.[0] ?? 0;
}

export function closingFor(step: RouteStep): number {
  return (rangeFor(step) ?? step.visit.doors?.at(-1))?.[1] ?? 0;
}
