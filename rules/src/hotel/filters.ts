import type { Hotel, RateTable, Room, TravelStyle } from '../contract';
import { daysOf, DEFAULT_STYLE, DEFAULT_TRAVELLERS, type Plan } from '../itinerary';
import { convertToMinor, toMinor } from '../money';

const ROOM_SHARE_OF_BUDGET = 0.6;

/** What a trip asks of its hotels. A filter that is left out is lifted. */
export interface HotelFilters {
  travellers: number;
  style?: TravelStyle;
  /** The most that one person pays for a night. */
  nightlyLimit?: { minor: number; currency: string };
}

/** `fallbackCurrency` is that of a budget which names none. */
export function hotelFiltersOf(plan: Plan, fallbackCurrency: string): HotelFilters {
  const { budgetPerPerson, currency = fallbackCurrency } = plan;
  const perNight = ((budgetPerPerson ?? 0) / daysOf(plan).length) * ROOM_SHARE_OF_BUDGET;
  return {
    travellers: plan.travellers ?? DEFAULT_TRAVELLERS,
    style: plan.style ?? DEFAULT_STYLE,
    nightlyLimit: budgetPerPerson ? { minor: toMinor(perNight, currency), currency } : undefined,
  };
}

export interface LiftedFilters {
  anyStyle?: boolean;
  anyPrice?: boolean;
}

export function liftFilters(filters: HotelFilters, lifted: LiftedFilters): HotelFilters {
  return {
    travellers: filters.travellers,
    style: lifted.anyStyle ? undefined : filters.style,
    nightlyLimit: lifted.anyPrice ? undefined : filters.nightlyLimit,
  };
}

export function roomsNeeded(room: Room, travellers: number): number {
  return Math.ceil(travellers / room.sleeps);
}

/** What a night in rooms of this kind costs each traveller, in the hotel's currency. */
export function nightlyShare(room: Room, travellers: number): number {
  return (room.nightlyPrice * roomsNeeded(room, travellers)) / travellers;
}

/** The hotels that pass, each with only its rooms that pass, cheapest for the party first. */
export function filterHotels<Listed extends Hotel>(
  hotels: readonly Listed[],
  { travellers, style, nightlyLimit }: HotelFilters,
  rates: RateTable,
): Listed[] {
  function affordable(room: Room, currency: string): boolean {
    if (!nightlyLimit) {
      return true;
    }
    const share = nightlyShare(room, travellers);
    // A price that cannot be converted is shown, not hidden.
    const minor = convertToMinor(share, currency, nightlyLimit.currency, rates) ?? 0;
    return minor <= nightlyLimit.minor;
  }
  return hotels
    .filter(hotel => !style || hotel.style === style)
    .map(hotel => ({
      ...hotel,
      rooms: hotel.rooms
        .filter(room => affordable(room, hotel.currency))
        .sort((a, b) => nightlyShare(a, travellers) - nightlyShare(b, travellers)),
    }))
    .filter(hotel => hotel.rooms.length > 0);
}
