import type { Attraction, RateTable } from '../contract';
import { convertToMinor } from '../money';
import type { TimedDay } from './timeline';

/** One ticket in minor units of `currency`: 0 when free, and null when the price is unknown. */
export function ticketCost(
  attraction: Attraction,
  currency: string,
  rates: RateTable,
): number | null {
  if (!attraction.paid) {
    return 0;
  }
  return attraction.price === null
    ? null
    : convertToMinor(attraction.price, attraction.currency, currency, rates);
}

/** One person's tickets for the day, in minor units: the sum of the prices on its rows. */
export function dayCost(day: TimedDay, currency: string, rates: RateTable): number {
  return day.visits.reduce(
    (sum, { attraction }) => sum + ((attraction && ticketCost(attraction, currency, rates)) ?? 0),
    0,
  );
}
