import type { Attraction, RateTable } from '../contract';
import type { Plan } from '../itinerary';
import { convertToMinor, formatMoney, toMinor } from '../money';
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

/** Whether a stop earlier in the day has already paid for this one. */
export function isCoveredByEarlierTicket(day: TimedDay, position: number): boolean {
  const ticket = day.visits[position]?.attraction?.sharedTicket;
  return (
    ticket !== undefined &&
    day.visits.slice(0, position).some(visit => visit.attraction?.sharedTicket === ticket)
  );
}

/** One person's tickets for the day, in minor units: the sum of the prices on its rows. */
export function dayCost(day: TimedDay, currency: string, rates: RateTable): number {
  return day.visits.reduce((sum, { attraction }, position) => {
    const pays = attraction && !isCoveredByEarlierTicket(day, position);
    return sum + (pays ? (ticketCost(attraction, currency, rates) ?? 0) : 0);
  }, 0);
}

/** One person's figures, in minor units of the currency asked for. */
export interface Spending {
  tickets: number;
  budget: number | null;
}

export function tripSpending(
  plan: Plan,
  days: readonly TimedDay[],
  currency: string,
  rates: RateTable,
): Spending {
  const { budgetPerPerson } = plan;
  return {
    tickets: days.reduce((sum, day) => sum + dayCost(day, currency, rates), 0),
    budget: budgetPerPerson
      ? convertToMinor(budgetPerPerson, plan.currency ?? currency, currency, rates)
      : null,
  };
}

/** "Free", "€18", or "Paid" where the price is unknown. */
export function describePrice(
  attraction: Attraction,
  currency: string,
  rates: RateTable | undefined,
): string {
  if (!attraction.paid) {
    return 'Free';
  }
  const converted = rates ? ticketCost(attraction, currency, rates) : null;
  if (converted !== null) {
    return formatMoney(converted, currency);
  }
  const { price, currency: local } = attraction;
  return price === null ? 'Paid' : formatMoney(toMinor(price, local), local);
}
