import { stopName, type Stop } from '@trip-planner/rules';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaceRowProps } from '../../../components/trip/PlaceRow';
import { IconButton } from '../../../components/ui';
import { space } from '../../../theme';
import { DragHandle, IdleHandle } from '../drag/DragHandle';
import type { Zone } from '../drag/dropTarget';
import { usePlannerTools } from '../plannerContext';
import { runStopAction, STOP_ACTIONS } from './stopActions';

interface StopControls {
  /** Undefined until the row takes gestures. */
  remove: (() => void) | undefined;
  row: Pick<
    PlaceRowProps,
    'onPress' | 'controls' | 'accessibilityActions' | 'onAccessibilityAction'
  >;
}

/** What every stop's row can do, planned or set aside. New times do not redraw these. */
export function useStopControls(stop: Stop, zone: Zone): StopControls {
  const tools = usePlannerTools();
  // Gestures are slow to attach, so a row that an edit brings in is drawn first without them.
  const [cameWithItsList] = useState(() => !tools.list.holds(zone));
  const takesGestures = useDeferredValue(true, cameWithItsList);
  return useMemo(() => {
    const name = stopName(stop, tools.catalog);
    return {
      remove: takesGestures ? () => runStopAction(tools, stop.id, 'remove') : undefined,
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
            {takesGestures ? <DragHandle stopId={stop.id} name={name} /> : <IdleHandle />}
          </>
        ),
      },
    };
  }, [tools, stop, takesGestures]);
}

const styles = StyleSheet.create({
  menu: { marginLeft: -space.md },
});
