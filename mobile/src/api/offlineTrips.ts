import type { UseQueryOptions } from '@tanstack/react-query';
import type { Itinerary, ItinerarySummary } from '@trip-planner/rules';
import { citiesQuery, cityAttractionsQuery } from './catalog';
import type { ApiClient } from './client';
import { itineraryQuery } from './itineraries';
import { streetsQuery } from './map';
import { ratesQuery } from './rates';

/** Fetches all that a trip's screens need offline: its cities, those of set-aside stops too. */
async function keepPlaces({ http, queries }: ApiClient, itinerary: Itinerary): Promise<void> {
  async function keep<Data>(query: UseQueryOptions<Data>): Promise<void> {
    if (!(await queries.has(query))) {
      await queries.client.prefetchQuery({ ...query, staleTime: 0 });
    }
  }
  const cityIds = [...itinerary.cities, ...(itinerary.setAside ?? [])].map(each => each.cityId);
  await Promise.all([
    keep(citiesQuery(http)),
    keep(ratesQuery(http)),
    ...[...new Set(cityIds)].flatMap(cityId => [
      keep(cityAttractionsQuery(http, cityId)),
      keep(streetsQuery(http, cityId)),
    ]),
  ]);
}

/** Brings the listed trips onto the phone one by one, so that each opens offline unvisited. */
export async function keepTripsOffline(
  api: ApiClient,
  trips: readonly ItinerarySummary[],
  isWanted: () => boolean,
): Promise<void> {
  for (const { id, version } of trips) {
    if (!isWanted()) {
      return;
    }
    const query = itineraryQuery(api.http, id);
    if (((await api.queries.peek<Itinerary>(query))?.version ?? 0) < version) {
      await api.queries.client.prefetchQuery({ ...query, staleTime: 0 });
    }
    const itinerary = await api.queries.peek<Itinerary>(query);
    if (itinerary) {
      await keepPlaces(api, itinerary);
    }
  }
}
