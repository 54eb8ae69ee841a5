import { useQuery } from '@tanstack/react-query';
import { userSchema } from '@trip-planner/rules';
import { useEffect } from 'react';
import { useMyBookings } from '../api/bookings';
import { readReply, useApiClient, useUser } from '../api/client';
import { useMyItineraries } from '../api/itineraries';
import { keepTripsOffline } from '../api/offlineTrips';
import { useIsOnline } from './connection';

/** Draws nothing. Keeps the profile current, and the account's trips and bookings at hand offline. */
export function AccountSync(): null {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const { data: trips } = useMyItineraries();
  useMyBookings();

  useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await readReply(userSchema, api.http.get('/me'));
      await api.session.setUser(user);
      return user;
    },
    enabled: useUser() !== null,
  });

  useEffect(() => {
    let isCurrent = isOnline;
    keepTripsOffline(api, trips ?? [], () => isCurrent);
    return () => {
      isCurrent = false;
    };
  }, [api, trips, isOnline]);

  return null;
}
