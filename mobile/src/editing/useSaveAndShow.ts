import { CommonActions, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { hideToast } from '../components/ui';
import { useAccount, useDraftStore } from '../context';
import { useStackNavigation } from '../navigation/useStackNavigation';

/** The screens that lead up to a saved trip. Back from the trip should not walk through them. */
const STEPS_TO_A_TRIP = [
  'ItineraryDetail',
  'SharedItinerary',
  'CityPlanner',
  'AttractionDetail',
  'Preferences',
  'Recommendations',
];

export function useShowTrip(): (itineraryId: string) => void {
  const navigation = useStackNavigation();
  return useCallback(
    itineraryId => {
      const { routes, ...state } = navigation.getState();
      const previous = routes[routes.length - 2];
      const params = previous?.params;
      if (
        previous?.name === 'ItineraryDetail' &&
        params &&
        'itineraryId' in params &&
        params.itineraryId === itineraryId
      ) {
        navigation.goBack();
        return;
      }
      const kept = routes.filter(route => !STEPS_TO_A_TRIP.includes(route.name));
      const trip = {
        key: `ItineraryDetail-${itineraryId}`,
        name: 'ItineraryDetail',
        params: { itineraryId },
      };
      navigation.dispatch(
        CommonActions.reset({ ...state, routes: [...kept, trip], index: kept.length }),
      );
    },
    [navigation],
  );
}

/** Saves a draft and opens Itinerary Detail. A guest signs in on the way, with the save queued. */
export function useSaveAndShow(): (draftId: string) => void {
  const store = useDraftStore();
  const navigation = useStackNavigation();
  const signedIn = useAccount().user !== null;
  const focused = useIsFocused();
  const showTrip = useShowTrip();
  const awaitingSignIn = useRef<string | null>(null);

  // Back from sign-in. A guest who turned back carries on here, with the save still queued.
  useEffect(() => {
    const draftId = awaitingSignIn.current;
    if (focused && draftId) {
      awaitingSignIn.current = null;
      if (signedIn) {
        showTrip(draftId);
      }
    }
  }, [signedIn, focused, showTrip]);

  return useCallback(
    draftId => {
      hideToast();
      store.save(draftId);
      if (store.get(draftId)?.kind === 'curated') {
        navigation.popTo('Editor');
      } else if (signedIn) {
        showTrip(draftId);
      } else {
        awaitingSignIn.current = draftId;
        navigation.navigate('SignIn');
      }
    },
    [store, signedIn, showTrip, navigation],
  );
}
