import { daysBetween } from '../calendar';
import type {
  Attraction,
  Hotel,
  HotelPurchase,
  Room,
  TicketOffer,
  TicketPurchase,
} from '../contract';
import { toMajor, toMinor } from '../money';

export interface HotelDates {
  checkIn: string;
  checkOut: string;
}

function times(price: number, count: number, currency: string): number {
  return toMajor(toMinor(price, currency) * count, currency);
}

export function quoteTickets(
  attraction: Attraction,
  offer: TicketOffer,
  quantity: number,
): TicketPurchase {
  return {
    type: 'ticket',
    refId: offer.id,
    quantity,
    amount: times(offer.price, quantity, offer.currency),
    currency: offer.currency,
    cityId: attraction.cityId,
    placeName: attraction.name,
    itemName: offer.name,
    attractionId: attraction.id,
    date: offer.validDate,
  };
}

export function quoteRooms(
  hotel: Hotel,
  room: Room,
  { checkIn, checkOut }: HotelDates,
  quantity: number,
): HotelPurchase {
  return {
    type: 'hotel',
    refId: hotel.id,
    quantity,
    amount: times(room.nightlyPrice, quantity * daysBetween(checkIn, checkOut), hotel.currency),
    currency: hotel.currency,
    cityId: hotel.cityId,
    placeName: hotel.name,
    itemName: room.name,
    roomId: room.id,
    checkIn,
    checkOut,
    point: { lat: hotel.lat, lon: hotel.lon },
  };
}
