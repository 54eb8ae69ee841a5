import type { Catalog } from '../catalog';
import type { Booking } from '../contract';
import { applyEdit, type Plan } from '../itinerary';
import { hasDates } from './bookableDates';
import { findMismatches, type BookingFix } from './mismatches';
import { isLive } from './status';

export type { BookingFix } from './mismatches';

export interface BookingClash {
  booking: Booking;
  message: string;
  /** An edit that the plan accepts, which ends this clash and starts no other. */
  fix?: BookingFix;
}

/** Where a plan has moved away from what is paid for, at most once a booking. */
export function findBookingClashes(
  plan: Plan,
  bookings: readonly Booking[],
  catalog: Catalog,
): BookingClash[] {
  const live = bookings.filter(isLive);
  if (live.length === 0 || !hasDates(plan)) {
    return [];
  }
  const mismatches = findMismatches(plan, live, catalog);
  const clashing = new Set(mismatches.map(({ booking }) => booking));

  function mends({ edit }: BookingFix, booking: Booking): boolean {
    const result = applyEdit(plan, edit, catalog);
    return (
      result.ok &&
      hasDates(result.plan) &&
      findMismatches(result.plan, live, catalog).every(
        left => left.booking !== booking && clashing.has(left.booking),
      )
    );
  }

  return mismatches.map(({ booking, message, candidates }) => ({
    booking,
    message,
    fix: candidates.find(candidate => mends(candidate, booking)),
  }));
}
