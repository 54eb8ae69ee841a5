import {
  applyEdit,
  dayNumber,
  describeWarning,
  findStep,
  findStop,
  stopName,
} from '@trip-planner/rules';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PlaceRow } from '../../../components/trip/PlaceRow';
import { Text } from '../../../components/ui';
import type { PlanEditor } from '../../../editing/usePlanEditor';
import { clockFormat } from '../../../lib/clockFormat';
import { floatingShadow, radius, space, type InkRole } from '../../../theme';
import { usePlannerTools } from '../plannerContext';
import { dropEdit } from './dropEdit';
import type { Drop } from './dropTarget';

/** What letting go here would do. */
function foresee({ plan, scheduler }: PlanEditor, stopId: string, drop: Drop): [string, InkRole] {
  const result = applyEdit(plan, dropEdit(stopId, drop), scheduler.catalog);
  if (!result.ok) {
    return [result.message, 'danger'];
  }
  const landed = findStep(scheduler.time(result.plan), stopId);
  if (!landed) {
    return ['Set aside', 'accent'];
  }
  const when = `${dayNumber(landed.day.dayIndex)}, ${clockFormat(landed.step.start)}`;
  const warning = describeWarning(landed.step, landed.day.date, clockFormat);
  return warning ? [`${when} · ${warning}`, 'warning'] : [when, 'accent'];
}

interface CarriedStopProps {
  editor: PlanEditor;
}

/** Only this line is drawn again as the finger passes other rows. */
function Outlook({ editor }: CarriedStopProps): ReactElement | null {
  const { drag } = usePlannerTools();
  const drop = useSyncExternalStore(drag.subscribe, drag.drop);
  const carried = drag.carried();
  if (!carried || !drop) {
    return null;
  }
  const [words, color] = foresee(editor, carried.stopId, drop);
  return (
    <Text variant="caption" color={color} style={styles.outlook}>
      {words}
    </Text>
  );
}

/** The card under the finger. */
export function CarriedStop({ editor }: CarriedStopProps): ReactElement | null {
  const { drag, catalog } = usePlannerTools();
  const { travel } = drag;
  const carried = useSyncExternalStore(drag.subscribe, drag.carried);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: travel.get() }, { scale: 1.02 }],
  }));
  const stop = carried && findStop(editor.plan, carried.stopId)?.stop;
  if (!carried || !stop) {
    return null;
  }
  return (
    <Animated.View
      testID="carried-stop"
      style={[styles.place, { top: carried.top, minHeight: carried.height }, following]}>
      <View style={styles.card}>
        <PlaceRow
          selected
          name={stopName(stop, catalog)}
          attraction={catalog.attraction(stop.attractionId ?? '')}>
          <Outlook editor={editor} />
        </PlaceRow>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A row is its card with the way to it above, so the card sits at the foot of its place.
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  card: { ...floatingShadow, borderRadius: radius.card },
  outlook: { fontWeight: '700' },
});
