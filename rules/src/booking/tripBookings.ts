import { addDays } from '../calendar';
import type { Booking, HotelBooking, Point, TicketBooking } from '../contract';
import type { Stay } from '../itinerary';
import { stayDates, type DatedPlan } from './bookableDates';
import { isLive } from './status';

/** The live tickets for an attraction, whatever their dates. */
export function bookingsForStop(
  bookings: readonly Booking[],
  attractionId: string | null | undefined,
): TicketBooking[] {
  return bookings
    .filter(booking => booking.type === 'ticket')
    .filter(ticket => ticket.attractionId === attractionId && isLive(ticket));
}

function hotelBookingsIn(bookings: readonly Booking[], cityId: string): HotelBooking[] {
  return bookings
    .filter(booking => booking.type === 'hotel')
    .filter(hotel => hotel.cityId === cityId && isLive(hotel));
}

export function coversNight({ checkIn, checkOut }: HotelBooking, date: string): boolean {
  return checkIn <= date && date < checkOut;
}

/** The dates of a stay's nights for which no hotel is booked. */
export function nightsWithoutHotel(
  plan: DatedPlan,
  stay: Stay,
  bookings: readonly Booking[],
): string[] {
  const hotels = hotelBookingsIn(bookings, stay.cityId);
  const { checkIn } = stayDates(plan, stay);
  return stay.days
    .map((_, night) => addDays(checkIn, night))
    .filter(date => !hotels.some(hotel => coversNight(hotel, date)));
}

export interface BookedHotel extends Point {
  name: string;
}

/** An `OriginFinder` whose points are named. */
export type HotelFinder = (cityId: string, date: string | null) => BookedHotel | undefined;

/** A day sets out from the hotel of the night before, or else from the one it checks in to. */
export function createHotelFinder(bookings: readonly Booking[]): HotelFinder {
  const hotels = bookings
    .filter(booking => booking.type === 'hotel')
    .filter(isLive)
    .sort((a, b) => Date.parse(a.checkIn) - Date.parse(b.checkIn))
    .map(booking => ({ booking, place: { ...booking.point, name: booking.placeName } }));
  return (cityId, date) =>
    hotels.find(
      ({ booking }) =>
        booking.cityId === cityId && date && booking.checkIn <= date && date <= booking.checkOut,
    )?.place;
}
