import { addDays } from '../calendar';
import type { City, ItinerarySummary } from '../contract';
import type { Plan } from '../itinerary';

type TripSpan = Pick<ItinerarySummary, 'cityIds' | 'startDate' | 'days'>;

/** Whether a trip could hold a ticket in this city: it goes there, has dates and is not over. */
export function canHoldTickets<Trip extends TripSpan>(
  trip: Trip,
  cityId: string,
  today: string,
): trip is Trip & { startDate: string } {
  const { cityIds, startDate, days } = trip;
  return cityIds.includes(cityId) && startDate !== null && addDays(startDate, days) > today;
}

/** The smallest trip that a ticket can belong to. */
export function dayTripTo(city: City, attractionId: string, newId: () => string): Plan {
  return {
    title: `A day in ${city.name}`,
    startDate: null,
    stays: [{ id: newId(), cityId: city.id, days: [{ stops: [{ id: newId(), attractionId }] }] }],
    setAside: [],
  };
}
