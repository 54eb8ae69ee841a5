import { stopName, type Stop } from '@trip-planner/rules';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaceRowProps } from '../../../components/trip/PlaceRow';
import { IconButton } from '../../../components/ui';
import { space } from '../../../theme';
import { DragHandle } from '../drag/DragHandle';
import { usePlannerTools } from '../plannerContext';
import { runStopAction, STOP_ACTIONS } from './stopActions';

interface StopControls {
  remove: () => void;
  row: Pick<
    PlaceRowProps,
    'onPress' | 'controls' | 'accessibilityActions' | 'onAccessibilityAction'
  >;
}

/** What every stop's row can do, planned or set aside. New times do not redraw these. */
export function useStopControls(stop: Stop): StopControls {
  const tools = usePlannerTools();
  return useMemo(() => {
    const name = stopName(stop, tools.catalog);
    return {
      remove: () => runStopAction(tools, stop.id, 'remove'),
      row: {
        onPress: () => tools.openStop(stop),
        accessibilityActions: STOP_ACTIONS.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: event => runStopAction(tools, stop.id, event.nativeEvent.actionName),
        controls: (
          <>
            <IconButton
              icon="ellipsis-vertical"
              label={`Options for ${name}`}
              onPress={() => tools.openSheet({ type: 'stopMenu', stopId: stop.id })}
              style={styles.menu}
            />
            <DragHandle stopId={stop.id} name={name} />
          </>
        ),
      },
    };
  }, [tools, stop]);
}

const styles = StyleSheet.create({
  menu: { marginLeft: -space.md },
});
