import { addDays, daysBetween, formatDate } from '../calendar';
import { cityName, countOf, type Catalog } from '../catalog';
import type { Booking, HotelBooking, TicketBooking } from '../contract';
import { daysOf, stopsOf, type Edit, type StopPlace } from '../itinerary';
import { stayDates, type DatedPlan } from './bookableDates';
import { coversNight, nightsWithoutHotel } from './tripBookings';

export interface BookingFix {
  label: string;
  edit: Edit;
}

/** How a plan differs from one booking, with edits that might mend it, best first. */
export interface Mismatch {
  booking: Booking;
  message: string;
  candidates: BookingFix[];
}

function startOn(startDate: string): BookingFix {
  return {
    label: `Start the trip on ${formatDate(startDate)}`,
    edit: { type: 'changeTrip', changes: { startDate } },
  };
}

function ticketMismatch(
  booking: TicketBooking,
  plan: DatedPlan,
  stops: readonly StopPlace[],
): Mismatch | null {
  const { attractionId, placeName, date } = booking;
  const dayIndex = daysBetween(plan.startDate, date);
  const visits = stops.filter(({ stop }) => stop.attractionId === attractionId);
  if (visits.some(visit => visit.dayIndex === dayIndex)) {
    return null;
  }
  const day = formatDate(date);
  const kept = `Your booking for ${placeName} (${booking.itemName}) is for ${day}`;
  const [first] = visits;
  if (!first) {
    // The rules make no ids, and the booking's own is free to serve as the stop's.
    const edit: Edit = { type: 'addStop', stop: { id: booking.id, attractionId }, dayIndex };
    const message = `${kept} and is kept, but the stop is not in the plan.`;
    return { booking, message, candidates: [{ label: `Add it on ${day}`, edit }] };
  }
  const moves = visits.map(({ stop }): BookingFix => ({
    label: `Move it to ${day}`,
    edit: { type: 'moveStop', stopId: stop.id, dayIndex },
  }));
  if (first.dayIndex === null) {
    return { booking, message: `${kept}, but the stop is set aside.`, candidates: moves };
  }
  const fallsOn = formatDate(addDays(plan.startDate, first.dayIndex));
  return {
    booking,
    message: `${kept}, but the stop now falls on ${fallsOn}.`,
    candidates: [...moves, startOn(addDays(date, -first.dayIndex))],
  };
}

function hotelMismatch(
  booking: HotelBooking,
  plan: DatedPlan,
  bookings: readonly Booking[],
  catalog: Catalog,
): Mismatch | null {
  const { cityId, checkIn, checkOut } = booking;
  const city = cityName(cityId, catalog);
  const kept = `${booking.placeName} is booked from ${formatDate(checkIn)} to ${formatDate(checkOut)}`;
  const stays = plan.stays.filter(stay => stay.cityId === cityId);
  if (stays.length === 0) {
    const message = `${kept} and is kept, but ${city} is not in the plan.`;
    return { booking, message, candidates: [] };
  }
  const candidates = stays.map(stay =>
    startOn(addDays(plan.startDate, daysBetween(stayDates(plan, stay).checkIn, checkIn))),
  );
  const used = daysOf(plan).filter(
    ({ stay, dayIndex }) =>
      stay.cityId === cityId && coversNight(booking, addDays(plan.startDate, dayIndex)),
  );
  const unused = daysBetween(checkIn, checkOut) - used.length;
  if (unused > 0) {
    const message = `${kept}, but the plan is not in ${city} for ${countOf(unused, 'night')} of that.`;
    return { booking, message, candidates };
  }
  const stay = used[0]?.stay;
  const bare = stay ? nightsWithoutHotel(plan, stay, bookings).length : 0;
  const message = `${kept}, which leaves ${countOf(bare, 'night')} in ${city} with no hotel.`;
  return bare > 0 ? { booking, message, candidates: [] } : null;
}

export function findMismatches(
  plan: DatedPlan,
  bookings: readonly Booking[],
  catalog: Catalog,
): Mismatch[] {
  const stops = stopsOf(plan);
  return bookings.flatMap(
    booking =>
      (booking.type === 'ticket'
        ? ticketMismatch(booking, plan, stops)
        : hotelMismatch(booking, plan, bookings, catalog)) ?? [],
  );
}
