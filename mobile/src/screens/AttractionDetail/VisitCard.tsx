import {
  dayNumber,
  describeDoors,
  describeWarning,
  findFix,
  formatDate,
  type StepOnDay,
  type Stop,
} from '@trip-planner/rules';
import { useMemo, type ReactElement } from 'react';
import { Button, Text } from '../../components/ui';
import { clockFormat } from '../../lib/clockFormat';
import { StatusCard } from './StatusCard';
import type { OpenedTrip } from './useOpenedTrip';

function describeDoorsAt({ day, step }: StepOnDay): string {
  if (!day.date) {
    return 'No dates yet, so hours are not checked';
  }
  const table = step.visit.attraction?.openingTable ?? null;
  return (
    describeDoors(table, { date: day.date, minutes: step.start }, clockFormat).next ??
    'The hours for that day are not known'
  );
}

interface VisitCardProps {
  trip: OpenedTrip;
  stop: Stop;
  /** Undefined for a stop that is set aside. */
  visit: StepOnDay | undefined;
}

export function VisitCard({ trip, stop, visit }: VisitCardProps): ReactElement {
  const { plan, scheduler } = trip;
  const warning = visit && describeWarning(visit.step, visit.day.date, clockFormat);
  const fix = useMemo(
    () => (warning ? findFix(plan, stop.id, scheduler, clockFormat) : null),
    [warning, plan, stop.id, scheduler],
  );
  const note = stop.note ? (
    <Text color="ink" selectable>
      {stop.note}
    </Text>
  ) : null;

  if (!visit) {
    return (
      <StatusCard
        icon="bookmark-outline"
        color="body"
        headline="Set aside"
        detail="It is in this trip, without a day">
        {note}
      </StatusCard>
    );
  }
  const { day, step } = visit;
  const when = day.date ? formatDate(day.date) : dayNumber(day.dayIndex);
  return (
    <StatusCard
      icon={warning ? 'warning-outline' : 'calendar-outline'}
      color={warning ? 'warning' : 'accent'}
      headline={`${when}, ${clockFormat(step.start)} – ${clockFormat(step.end)}`}
      detail={warning ?? describeDoorsAt(visit)}>
      {fix && (
        <Button
          compact
          label={fix.label}
          onPress={() => trip.apply(fix.edit, `Done: ${fix.label}`)}
        />
      )}
      {note}
    </StatusCard>
  );
}
