import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui';
import { size } from '../../../theme';
import { usePlannerTools } from '../plannerContext';

const GRIP = <Icon name="reorder-two-outline" size={24} color="muted" />;

/** Holds a handle's place until it can take a touch. */
export function IdleHandle(): ReactElement {
  return <View style={styles.handle}>{GRIP}</View>;
}

interface DragHandleProps {
  stopId: string;
  name: string;
}

export function DragHandle({ stopId, name }: DragHandleProps): ReactElement {
  const { drag } = usePlannerTools();
  const gesture = useMemo(() => {
    const { travel, touchedAt } = drag;
    const lift = (): void => drag.lift(stopId);
    const release = (distance: number | null): void => drag.release(stopId, distance);
    // With no least distance the handle takes the touch before the list can scroll with it.
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .onBegin(event => touchedAt.set(event.absoluteY))
      .onStart(event => {
        travel.set(event.absoluteY - touchedAt.get());
        scheduleOnRN(lift);
      })
      .onUpdate(event => travel.set(event.absoluteY - touchedAt.get()))
      .onEnd((_, finished) => scheduleOnRN(release, finished ? travel.get() : null));
  }, [drag, stopId]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Drag ${name}`}
        collapsable={false}
        style={styles.handle}>
        {GRIP}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.touch,
    minHeight: size.control,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
