import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import {
  itinerarySummarySchema,
  type ExploreQuery,
  type ItinerarySummary,
} from '@trip-planner/rules';
import { ITINERARY_LISTS } from './itineraries';
import { usePagedList } from './paging';

export type TripSearch = Omit<ExploreQuery, 'cursor'>;

/** Public and ready-made trips. `kept` lists open offline. */
export function useExplore(
  search: TripSearch,
  { kept = false } = {},
): UseInfiniteQueryResult<ItinerarySummary[]> {
  return usePagedList({
    queryKey: [ITINERARY_LISTS, kept ? 'featured' : 'explore', search],
    path: '/explore',
    item: itinerarySummarySchema,
    params: search,
    kept,
  });
}
