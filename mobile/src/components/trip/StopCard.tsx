import {
  bookingsForStop,
  describeBooking,
  describeWarning,
  formatDuration,
  stopName,
  type Booking,
  type Catalog,
  type RouteStep,
  type TimedDay,
} from '@trip-planner/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Money } from '../../context';
import { clockFormat } from '../../lib/clockFormat';
import { colors, radius, space } from '../../theme';
import { Badge, Icon, Text } from '../ui';
import { describeStopPrice } from './dayWording';
import { PlaceRow, type PlaceRowProps } from './PlaceRow';

interface StopCardProps extends Omit<
  PlaceRowProps,
  'name' | 'attraction' | 'number' | 'children' | 'footer'
> {
  day: TimedDay;
  step: RouteStep;
  catalog: Catalog;
  money: Money;
  bookings: readonly Booking[];
  /** The button that goes beside a warning. */
  fix?: ReactNode;
}

/** A planned stop: when, how long, how much, and what is wrong. */
export function StopCard({
  day,
  step,
  catalog,
  money,
  bookings,
  fix,
  ...row
}: StopCardProps): ReactElement {
  const { stop, attraction, minutes, doors } = step.visit;
  const position = day.steps.indexOf(step);
  const warning = describeWarning(step, day.date, clockFormat);
  const facts = [
    stop.fixedTime && 'fixed',
    formatDuration(minutes),
    describeStopPrice(day, position, money),
    attraction && day.date && doors === null && 'Hours unknown',
  ];
  const footer = warning && (
    <View style={styles.warning}>
      <View style={styles.warningWords}>
        <Icon name="warning-outline" size={16} color="warning" />
        <Text variant="caption" color="warning" style={styles.warningText}>
          {warning}
        </Text>
      </View>
      {fix}
    </View>
  );
  return (
    <PlaceRow
      {...row}
      name={stopName(stop, catalog)}
      attraction={attraction}
      number={position + 1}
      footer={footer}>
      <Text variant="caption">
        <Text variant="caption" color="ink" style={styles.time}>
          {clockFormat(step.start)}
        </Text>
        {facts
          .filter(Boolean)
          .map(fact => ` · ${fact}`)
          .join('')}
      </Text>
      {stop.note ? (
        <Text variant="caption" color="body" numberOfLines={2} style={styles.note}>
          {stop.note}
        </Text>
      ) : null}
      {attraction?.withdrawn && <Badge color="warning" label="No longer listed" />}
      {attraction &&
        bookingsForStop(bookings, attraction.id).map(booking => (
          <Badge key={booking.id} label={describeBooking(booking)} />
        ))}
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  time: { fontWeight: '800' },
  note: { fontStyle: 'italic' },
  warning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.sm,
    borderRadius: radius.card - 2,
    backgroundColor: colors.warningFill,
  },
  warningWords: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
  },
  warningText: { flex: 1, fontWeight: '700' },
});
