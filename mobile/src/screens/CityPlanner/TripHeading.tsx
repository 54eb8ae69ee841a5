import { countOf, DEFAULT_TRAVELLERS, formatTripDates } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunningTotal } from '../../components/trip/RunningTotal';
import { SaveStatus } from '../../components/trip/SaveStatus';
import { Icon, Text, Touchable } from '../../components/ui';
import type { PlanEditor } from '../../editing/usePlanEditor';
import { space } from '../../theme';
import { usePlannerTools } from './plannerContext';

interface TripHeadingProps {
  editor: PlanEditor;
}

export function TripHeading({ editor: { plan, days, draft } }: TripHeadingProps): ReactElement {
  const { money, openSheet } = usePlannerTools();
  const facts = plan.startDate
    ? [
        formatTripDates(plan.startDate, days.length),
        countOf(plan.travellers ?? DEFAULT_TRAVELLERS, 'traveller'),
      ]
    : [countOf(days.length, 'day')];
  return (
    <View style={styles.heading}>
      <Touchable
        accessibilityHint="Changes the title, dates, travellers, style and budget"
        testID="trip-heading"
        onPress={() => openSheet({ type: 'settings' })}
        style={styles.words}>
        <View style={styles.titleLine}>
          <Text variant="heading" numberOfLines={1} style={styles.title}>
            {plan.title}
          </Text>
          <Icon name="create-outline" size={18} color="muted" />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {facts.join(' · ')}
        </Text>
        <RunningTotal plan={plan} days={days} money={money} />
      </Touchable>
      <View role="status">
        <SaveStatus status={draft.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
