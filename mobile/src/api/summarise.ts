import type { Itinerary, ItinerarySummary } from '@trip-planner/rules';

/** The itinerary's row in a list, as the server would send it. */
export function summarise(itinerary: Itinerary): ItinerarySummary {
  const { id, kind, visibility, version, countryCodes, updatedAt, title, startDate, days, cities } =
    itinerary;
  return {
    id,
    kind,
    visibility,
    version,
    countryCodes,
    updatedAt,
    title,
    startDate,
    days,
    cityIds: [...new Set(cities.map(city => city.cityId))],
    stopCount: cities.reduce((count, city) => count + city.stops.length, 0),
  };
}
