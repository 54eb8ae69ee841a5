import * as z from 'zod';
import type { Catalog } from '../catalog';
import {
  asideStopSchema,
  dayDetailsSchema,
  idSchema,
  slugSchema,
  stopSchema,
  tripSettingsSchema,
  type Stop,
} from '../contract';

const daySchema = dayDetailsSchema.extend({ stops: z.array(stopSchema) });
export type Day = z.infer<typeof daySchema>;

const staySchema = z.object({ id: idSchema, cityId: slugSchema, days: z.array(daySchema).min(1) });
export type Stay = z.infer<typeof staySchema>;

/**
 * An itinerary as it is edited. Nights, day numbers and positions follow from the nesting, so they
 * cannot disagree. A plan is never changed in place.
 */
export const planSchema = tripSettingsSchema.extend({
  stays: z.array(staySchema).min(1),
  setAside: z.array(asideStopSchema),
});
export type Plan = z.infer<typeof planSchema>;

export const DEFAULT_TRAVELLERS = 2;
export const DEFAULT_STYLE = 'comfort';
export const DEFAULT_STOP_MINUTES = 60;

export interface PlanDay {
  dayIndex: number;
  day: Day;
  stay: Stay;
}

const daysByStays = new WeakMap<Plan['stays'], PlanDay[]>();

/** Every day of the trip, in order. */
export function daysOf(plan: Pick<Plan, 'stays'>): readonly PlanDay[] {
  let days = daysByStays.get(plan.stays);
  if (!days) {
    days = [];
    for (const stay of plan.stays) {
      for (const day of stay.days) {
        days.push({ dayIndex: days.length, day, stay });
      }
    }
    daysByStays.set(plan.stays, days);
  }
  return days;
}

/** The plan's cities, each once, in the order of travel. */
export function cityIdsOf(plan: Pick<Plan, 'stays'>): string[] {
  return [...new Set(plan.stays.map(stay => stay.cityId))];
}

export function emptyDays(count: number): Day[] {
  return Array.from({ length: count }, () => ({ stops: [] }));
}

export interface StopPlace {
  stop: Stop;
  cityId: string;
  /** Null for a stop that is set aside. */
  dayIndex: number | null;
  position: number;
}

/** Every stop, planned ones first. */
export function stopsOf(plan: Plan): StopPlace[] {
  const planned = daysOf(plan).flatMap(({ day, dayIndex, stay }) =>
    day.stops.map((stop, position) => ({ stop, cityId: stay.cityId, dayIndex, position })),
  );
  const aside = plan.setAside.map(({ cityId, ...stop }, position) => ({
    stop,
    cityId,
    dayIndex: null,
    position,
  }));
  return [...planned, ...aside];
}

export function findStop(plan: Plan, stopId: string): StopPlace | undefined {
  for (const { day, dayIndex, stay } of daysOf(plan)) {
    const position = day.stops.findIndex(stop => stop.id === stopId);
    const stop = day.stops[position];
    if (stop) {
      return { stop, cityId: stay.cityId, dayIndex, position };
    }
  }
  return stopsOf({ ...plan, stays: [] }).find(({ stop }) => stop.id === stopId);
}

export function stopName(stop: Stop, catalog: Catalog): string {
  return stop.own?.name ?? catalog.attraction(stop.attractionId ?? '')?.name ?? 'Unknown place';
}

export function stopMinutes(stop: Stop, catalog: Catalog): number {
  return (
    stop.visitMinutes ??
    catalog.attraction(stop.attractionId ?? '')?.visitMinutes ??
    DEFAULT_STOP_MINUTES
  );
}
