import { countOf, DEFAULT_TRAVELLERS, formatTripDates } from '@trip-planner/rules';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RunningTotal } from '../../components/trip/RunningTotal';
import { SaveStatus } from '../../components/trip/SaveStatus';
import { Icon, Text, Touchable } from '../../components/ui';
import { useDraft } from '../../context';
import type { Draft } from '../../drafts';
import { space } from '../../theme';
import { usePlannerTools } from './plannerContext';

interface HeadingProps {
  draft: Draft;
}

const Heading = memo(function HeadingView({ draft }: HeadingProps): ReactElement {
  const { latest, money, openSheet } = usePlannerTools();
  const { plan, days } = latest();
  // A fresh copy opens on suggested dates, and asks for the real ones without blocking the way.
  const asksForDates = draft.isNew && Boolean(draft.sourceItineraryId) && !draft.edited;
  const facts = plan.startDate
    ? [
        formatTripDates(plan.startDate, days.length),
        !asksForDates && countOf(plan.travellers ?? DEFAULT_TRAVELLERS, 'traveller'),
      ]
    : [countOf(days.length, 'day')];
  return (
    <Touchable
      accessibilityHint="Changes the title, dates, travellers, style and budget"
      testID="trip-heading"
      onPress={() => openSheet({ type: 'settings' })}
      style={styles.heading}>
      <View style={styles.titleLine}>
        <Text variant="heading" numberOfLines={1} style={styles.title}>
          {plan.title}
        </Text>
        <Icon name="create-outline" size={18} color="muted" />
        <View role="status" style={styles.status}>
          <SaveStatus status={draft.status} />
        </View>
      </View>
      <Text variant="caption">
        {facts.filter(Boolean).join(' · ')}
        {asksForDates && (
          <Text variant="caption" color="accent">
            {' '}
            · Choose your dates
          </Text>
        )}
      </Text>
      <RunningTotal plan={plan} days={days} money={money} />
    </Touchable>
  );
});

/** It follows the draft by itself, so that an edit does not redraw the sheet's handle around it. */
export function TripHeading(): ReactElement | null {
  const draft = useDraft(usePlannerTools().draftId);
  const settled = useDeferredValue(draft);
  return draft && settled ? <Heading draft={settled} /> : null;
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  status: { marginLeft: 'auto' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
