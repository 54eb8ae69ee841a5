import type { ReactElement } from 'react';
import { EmptyState, LoadState, Screen } from '../components/ui';
import { useIsOnline } from '../context';
import { useStackNavigation } from '../navigation/useStackNavigation';
import type { TripViewState } from './useTripView';

type TripPlaceholderProps = Pick<TripViewState, 'unavailable' | 'query'>;

/** The screen for a trip that is still loading, or that cannot be had. */
export function TripPlaceholder({ unavailable, query }: TripPlaceholderProps): ReactElement {
  const navigation = useStackNavigation();
  const online = useIsOnline();
  return (
    <Screen onBack={navigation.goBack}>
      {unavailable ? (
        <EmptyState
          icon="lock-closed-outline"
          title="Itinerary not available"
          message="It is private, or it has been deleted."
          action={{
            label: 'Browse other trips',
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      ) : (
        <LoadState query={query} online={online} />
      )}
    </Screen>
  );
}
