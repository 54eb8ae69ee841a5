import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { hideToast } from '../components/ui';
import { useAccount, useDraftStore } from '../context';
import { useShowTrip } from '../navigation/useShowTrip';
import { useStackNavigation } from '../navigation/useStackNavigation';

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
