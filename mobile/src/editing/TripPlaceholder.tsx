import type { ReactElement } from 'react';
import { PendingScreen } from '../navigation/PendingScreen';
import type { TripViewState } from './useTripView';

type TripPlaceholderProps = Pick<TripViewState, 'unavailable' | 'query'>;

/** The screen for a trip that is still loading, or that cannot be had. */
export function TripPlaceholder({ unavailable, query }: TripPlaceholderProps): ReactElement {
  return (
    <PendingScreen
      missing={unavailable}
      query={query}
      icon="lock-closed-outline"
      title="Itinerary not available"
      message="It is private, or it has been deleted."
      exploreLabel="Browse other trips"
    />
  );
}
