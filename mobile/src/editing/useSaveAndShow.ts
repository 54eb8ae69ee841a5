import { useIsFocused } from '@react-navigation/native';
import { formatDate } from '@trip-planner/rules';
import { useCallback, useEffect, useRef } from 'react';
import { hideToast, showToast } from '../components/ui';
import { useAccount, useDraftStore } from '../context';
import { useShowTrip } from '../navigation/useShowTrip';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { isFreshCopy } from './freshCopy';

/** Saves a draft and opens Itinerary Detail. A guest signs in on the way, with the save queued. */
export function useSaveAndShow(): (draftId: string) => void {
  const store = useDraftStore();
  const navigation = useStackNavigation();
  const signedIn = useAccount().user !== null;
  const focused = useIsFocused();
  const showTrip = useShowTrip();
  const awaitingSignIn = useRef<(() => void) | null>(null);

  // Back from sign-in. A guest who turned back carries on here, with the save still queued.
  useEffect(() => {
    const show = awaitingSignIn.current;
    if (focused && show) {
      awaitingSignIn.current = null;
      if (signedIn) {
        show();
      }
    }
  }, [signedIn, focused]);

  return useCallback(
    draftId => {
      const draft = store.get(draftId);
      const show = (): void => {
        showTrip(draftId);
        const startDate = draft && isFreshCopy(draft) && draft.history.plan.startDate;
        if (startDate) {
          showToast({
            message: `This copy starts on ${formatDate(startDate)}.`,
            action: {
              label: 'Choose dates',
              onPress: () =>
                navigation.navigate('CityPlanner', { itineraryId: draftId, ask: 'dates' }),
            },
          });
        }
      };
      hideToast();
      store.save(draftId);
      if (draft?.kind === 'curated') {
        navigation.popTo('Editor');
      } else if (signedIn) {
        show();
      } else {
        awaitingSignIn.current = show;
        navigation.navigate('SignIn');
      }
    },
    [store, signedIn, showTrip, navigation],
  );
}
