import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import type { PlannerTools } from './plannerContext';

type Screen = StackScreenProps<'CityPlanner'>;

/** Opens the trip's dates when the route asks for them, once for each asking. */
export function useAskedForDates({ openSheet }: PlannerTools): void {
  const navigation = useNavigation<Screen['navigation']>();
  const { ask } = useRoute<Screen['route']>().params;
  useEffect(() => {
    if (ask === 'dates') {
      openSheet({ type: 'settings' });
      navigation.setParams({ ask: undefined });
    }
  }, [ask, openSheet, navigation]);
}
