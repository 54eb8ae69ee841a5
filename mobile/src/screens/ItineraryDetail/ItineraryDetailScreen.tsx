import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SaveStatus } from '../../components/trip/SaveStatus';
import { Screen } from '../../components/ui';
import { useIsOnline } from '../../context';
import { TripPlaceholder } from '../../editing/TripPlaceholder';
import { useSaveAndShow } from '../../editing/useSaveAndShow';
import { useTripView } from '../../editing/useTripView';
import type { StackScreenProps } from '../../navigation/routes';
import { TripDays } from './TripDays';
import { TripFooter } from './TripFooter';
import { TripOverview } from './TripOverview';

export function ItineraryDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ItineraryDetail' | 'SharedItinerary'>): ReactElement {
  const address = route.params;
  const online = useIsOnline();
  const { view, draft, unavailable, query } = useTripView(address);
  // Kept here because signing in reloads the trip, which unmounts the footer for a moment.
  const saveAndShow = useSaveAndShow();

  if (!view) {
    return <TripPlaceholder unavailable={unavailable} query={query} />;
  }
  return (
    <Screen
      title={view.plan.title}
      onBack={navigation.goBack}
      actions={
        view.own && (
          <View role="status">
            <SaveStatus status={draft?.status ?? 'saved'} />
          </View>
        )
      }
      scrolls={false}
      footer={<TripFooter view={view} online={online} saveAndShow={saveAndShow} />}>
      <TripDays
        view={view}
        address={address}
        overview={<TripOverview view={view} draft={draft} online={online} />}
      />
    </Screen>
  );
}
