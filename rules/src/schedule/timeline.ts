import { addDays, formatDate, parseClock } from '../calendar';
import type { Catalog } from '../catalog';
import type { Point } from '../contract';
import { daysOf, type Day, type Plan } from '../itinerary';
import { followRoute, type Route, type RouteStep } from './route';
import { journeyMinutes } from './travel';
import { toVisit, type Visit } from './visit';

export type { Route, RouteStep } from './route';
export type { Problem, Visit } from './visit';

const USUAL_START = 9 * 60;
const SETTLING_IN_MINUTES = 45;
const LATEST_START = 21 * 60;
const TIMINGS_KEPT_A_DAY = 12;

/** Where a day sits in the trip. */
interface DaySetting {
  dayIndex: number;
  /** Null in a plan without dates, where opening hours go unchecked. */
  date: string | null;
  stayId: string;
  cityId: string;
  /** Set on the first day in a new city. */
  fromCityId: string | undefined;
  /** Where the day sets out from, such as a booked hotel. */
  origin: Point | undefined;
}

export interface TimedDay extends DaySetting, Route {
  day: Day;
  visits: Visit[];
  journeyMinutes: number;
  /** When the day starts unless the traveller sets a time. */
  usualStart: number;
  start: number;
  visitMinutes: number;
}

/** Gives the point that a day sets out from. It must return the same object for the same point. */
export type OriginFinder = (cityId: string, date: string | null) => Point | undefined;

function timeDay(day: Day, setting: DaySetting, catalog: Catalog): TimedDay {
  const from = setting.fromCityId && catalog.city(setting.fromCityId);
  const to = catalog.city(setting.cityId);
  const journey = from && to ? journeyMinutes(from, to) : 0;
  const usualStart = Math.min(
    LATEST_START,
    USUAL_START + (journey && journey + SETTLING_IN_MINUTES),
  );
  const start = day.startTime ? parseClock(day.startTime) : usualStart;
  const visits = day.stops.map(stop => toVisit(stop, setting.date, catalog));
  return {
    day,
    visits,
    journeyMinutes: journey,
    usualStart,
    start,
    visitMinutes: visits.reduce((sum, visit) => sum + visit.minutes, 0),
    ...setting,
    ...followRoute(visits, start, setting.origin),
  };
}

function sameSetting(a: DaySetting, b: DaySetting): boolean {
  return (
    a.dayIndex === b.dayIndex &&
    a.date === b.date &&
    a.stayId === b.stayId &&
    a.fromCityId === b.fromCityId &&
    a.origin === b.origin
  );
}

/** Times plans against one catalogue. A day that has not changed gives the same object again. */
export interface Scheduler {
  catalog: Catalog;
  time(plan: Plan): readonly TimedDay[];
}

export function createScheduler(catalog: Catalog, originOf?: OriginFinder): Scheduler {
  // Trying out a fix times a day on other dates, which must not evict the one on screen.
  const timingsByDay = new WeakMap<Day, TimedDay[]>();
  const timedPlans = new WeakMap<Plan, TimedDay[]>();

  function timePlan(plan: Plan): TimedDay[] {
    return daysOf(plan).map(({ day, dayIndex, stay }, _, days) => {
      const date = plan.startDate && addDays(plan.startDate, dayIndex);
      const cityBefore = days[dayIndex - 1]?.stay.cityId;
      const setting: DaySetting = {
        dayIndex,
        date,
        stayId: stay.id,
        cityId: stay.cityId,
        fromCityId: cityBefore === stay.cityId ? undefined : cityBefore,
        origin: originOf?.(stay.cityId, date),
      };
      const timings = timingsByDay.get(day) ?? [];
      let timed = timings.find(known => sameSetting(known, setting));
      if (!timed) {
        timed = timeDay(day, setting, catalog);
        timingsByDay.set(day, [timed, ...timings.slice(0, TIMINGS_KEPT_A_DAY)]);
      }
      return timed;
    });
  }

  return {
    catalog,
    time(plan) {
      const timed = timedPlans.get(plan) ?? timePlan(plan);
      timedPlans.set(plan, timed);
      return timed;
    },
  };
}

export function countWarnings(days: readonly TimedDay[]): number {
  return days.reduce((sum, day) => sum + day.warningCount, 0);
}

export interface StepOnDay {
  day: TimedDay;
  step: RouteStep;
}

export function findStep(days: readonly TimedDay[], stopId: string): StepOnDay | undefined {
  for (const day of days) {
    const step = day.steps.find(({ visit }) => visit.stop.id === stopId);
    if (step) {
      return { day, step };
    }
  }
  return undefined;
}

/** "Day 2" */
export function dayNumber(dayIndex: number): string {
  return `Day ${dayIndex + 1}`;
}

/** "Day 2, Tue 4 May", or the number alone in a plan without dates. */
export function dayLabel({ dayIndex, date }: Pick<TimedDay, 'dayIndex' | 'date'>): string {
  return date ? `${dayNumber(dayIndex)}, ${formatDate(date)}` : dayNumber(dayIndex);
}
