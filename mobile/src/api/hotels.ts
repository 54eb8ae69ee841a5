import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hotelListSchema, type HotelList, type Itinerary } from '@trip-planner/rules';
import { readReply, useApi } from './client';

/** Every hotel of the city, ranked for the saved trip. Screens filter it with no further call. */
export function useHotels(cityId: string, { id, version }: Itinerary): UseQueryResult<HotelList> {
  const http = useApi();
  const params = { cityId, itineraryId: id, anyStyle: true, anyPrice: true };
  return useQuery({
    queryKey: ['hotels', cityId, id, version],
    queryFn: () => readReply(hotelListSchema, http.get('/hotels', { params })),
  });
}
