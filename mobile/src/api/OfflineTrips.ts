import type { UseQueryOptions } from '@tanstack/react-query';
import type { Itinerary, ItinerarySummary } from '@trip-planner/rules';
import { citiesQuery, cityAttractionsQuery } from './catalog';
import type { ApiClient } from './client';
import { itineraryQuery } from './itineraries';
import { streetsQuery } from './map';
import { ratesQuery } from './rates';

/** Brings one account's trips onto the phone, so that each opens offline without a visit first. */
export class OfflineTrips {
  /** What is known to be on disk, so that going over the list again after a save costs nothing. */
  private readonly done = new Set<string>();

  constructor(private readonly api: ApiClient) {}

  /** Goes one trip at a time, for as long as `isWanted`. */
  async keep(trips: readonly ItinerarySummary[], isWanted: () => boolean): Promise<void> {
    for (const { id, version } of trips) {
      if (isWanted()) {
        await this.once(`${id} ${version}`, () => this.keepTrip(id, version));
      }
    }
  }

  private async keepTrip(id: string, version: number): Promise<boolean> {
    const { http } = this.api;
    const trip = await this.obtain<Itinerary>(
      itineraryQuery(http, id),
      kept => kept.version >= version,
    );
    if (!trip) {
      return false;
    }
    const cityIds = new Set([...trip.cities, ...(trip.setAside ?? [])].map(each => each.cityId));
    const results = await Promise.all([
      this.keepShared(citiesQuery(http)),
      this.keepShared(ratesQuery(http)),
      ...[...cityIds].flatMap(cityId => [
        this.keepShared(cityAttractionsQuery(http, cityId)),
        this.keepShared(streetsQuery(http, cityId)),
      ]),
    ]);
    return trip.version >= version && results.every(Boolean);
  }

  private keepShared<Data>(query: UseQueryOptions<Data>): Promise<boolean> {
    return this.once(query.queryKey.join(), async () => (await this.obtain(query)) !== undefined);
  }

  /** The copy on disk, or else the server's, which fetching puts there. */
  private async obtain<Data>(
    query: UseQueryOptions<Data>,
    isCurrent: (kept: Data) => boolean = () => true,
  ): Promise<Data | undefined> {
    const { queries } = this.api;
    const kept = await queries.readFromDisk<Data>(query);
    return kept && isCurrent(kept)
      ? kept
      : queries.client.fetchQuery({ ...query, staleTime: 0 }).catch(() => undefined);
  }

  private async once(name: string, work: () => Promise<boolean>): Promise<boolean> {
    if (!this.done.has(name) && (await work())) {
      this.done.add(name);
    }
    return this.done.has(name);
  }
}
