import { cityName, type Catalog } from '../catalog';
import { LIMITS, type ItineraryCity, type ItineraryContent, type Stop } from '../contract';
import { passedLimit } from './limits';
import { stopMinutes, stopName } from './plan';

export const NEEDS_A_NIGHT = 'Each city needs at least 1 night.';
export const TRIP_LENGTH_RULE = `A trip lasts from 1 to ${LIMITS.tripDays} days.`;

/** Why this stop cannot belong to this city, or null. */
export function misplacedStop(stop: Stop, cityId: string, catalog: Catalog): string | null {
  if (!stop.attractionId === !stop.own) {
    return 'A stop is either an attraction or a place of your own.';
  }
  if (!stop.attractionId) {
    return null;
  }
  const attraction = catalog.attraction(stop.attractionId);
  if (!attraction) {
    return `There is no attraction "${stop.attractionId}".`;
  }
  return attraction.cityId === cityId
    ? null
    : `${attraction.name} is not in ${cityName(cityId, catalog)}.`;
}

// A day that fitted when it was planned stays savable after the catalogue lengthens a visit.
function shortestMinutes(stop: Stop, catalog: Catalog): number {
  return (
    stop.visitMinutes ??
    catalog.attraction(stop.attractionId ?? '')?.shortestVisitMinutes ??
    stopMinutes(stop, catalog)
  );
}

function breakInStay(city: ItineraryCity, firstDay: number, catalog: Catalog): string | null {
  const days = Array.from({ length: city.nights }, () => ({ orders: new Set(), minutes: 0 }));
  for (const stop of city.stops) {
    const misplaced = misplacedStop(stop, city.cityId, catalog);
    if (misplaced) {
      return misplaced;
    }
    const day = days[stop.dayIndex - firstDay];
    if (!day) {
      return `${stopName(stop, catalog)} is on day ${stop.dayIndex + 1}, which is not a day in ${cityName(city.cityId, catalog)}.`;
    }
    if (day.orders.has(stop.order)) {
      return `Two stops on day ${stop.dayIndex + 1} have the same order.`;
    }
    day.orders.add(stop.order);
    day.minutes += shortestMinutes(stop, catalog);
    const passed = passedLimit(stop.dayIndex, day.orders.size, day.minutes);
    if (passed) {
      return passed;
    }
  }
  return null;
}

function hasRepeats(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

function breakInOutline(content: ItineraryContent, catalog: Catalog): string | null {
  const { days, cities, dayDetails = [], setAside = [] } = content;
  if (days < 1 || days > LIMITS.tripDays) {
    return TRIP_LENGTH_RULE;
  }
  if (cities.length === 0) {
    return 'A trip needs at least one city.';
  }
  if (cities.some(city => city.nights < 1)) {
    return NEEDS_A_NIGHT;
  }
  const nights = cities.reduce((sum, city) => sum + city.nights, 0);
  if (nights !== days) {
    return `The nights add up to ${nights}, but the trip has ${days} days.`;
  }
  const unknown = [...cities, ...setAside].find(({ cityId }) => !catalog.city(cityId));
  if (unknown) {
    return `There is no city "${unknown.cityId}".`;
  }
  if (hasRepeats(cities.map(city => city.order))) {
    return 'Two cities have the same order.';
  }
  const detailed = dayDetails.map(details => details.dayIndex);
  if (hasRepeats(detailed) || detailed.some(dayIndex => dayIndex < 0 || dayIndex >= days)) {
    return 'Day details must each name a different day of the trip.';
  }
  const stops = [...cities.flatMap(city => city.stops), ...setAside];
  return hasRepeats(cities.map(city => city.id)) || hasRepeats(stops.map(stop => stop.id))
    ? 'Two cities or two stops have the same id.'
    : null;
}

/** The first rule that an itinerary breaks, in words fit for a traveller, or null. */
export function findRuleBreak(content: ItineraryContent, catalog: Catalog): string | null {
  let found = breakInOutline(content, catalog);
  let firstDay = 0;
  for (const city of [...content.cities].sort((a, b) => a.order - b.order)) {
    found ??= breakInStay(city, firstDay, catalog);
    firstDay += city.nights;
  }
  for (const stop of content.setAside ?? []) {
    found ??= misplacedStop(stop, stop.cityId, catalog);
  }
  return found;
}
