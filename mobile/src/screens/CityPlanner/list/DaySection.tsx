import { dayNumber, stopName, type RouteStep, type TimedDay } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayHeading } from '../../../components/trip/DayHeading';
import { LegLine } from '../../../components/trip/LegLine';
import { StopCard } from '../../../components/trip/StopCard';
import { Chip, ChipRow, IconButton } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { space } from '../../../theme';
import { applyBestOrder, fillWithHighlights } from '../dayCommands';
import { Block } from '../drag/Block';
import { usePlannerTools } from '../plannerContext';
import { DropHint } from './DropHint';
import { FixButton } from './FixButton';
import { SwipeToRemove } from './SwipeToRemove';
import { useStopControls } from './useStopControls';

interface StopRowProps {
  day: TimedDay;
  step: RouteStep;
  selected: boolean;
}

function StopRow({ day, step, selected }: StopRowProps): ReactElement {
  const { catalog, money, bookings } = usePlannerTools();
  const { stop } = step.visit;
  const { row, remove } = useStopControls(stop);
  return (
    <Block zone={day.dayIndex} stopId={stop.id}>
      <LegLine step={step} first={step === day.steps[0]} />
      <SwipeToRemove onRemove={remove}>
        <StopCard
          {...{ ...row, day, step, catalog, money, bookings, selected }}
          fix={
            <FixButton stopId={stop.id} name={stopName(stop, catalog)} dayIndex={day.dayIndex} />
          }
        />
      </SwipeToRemove>
    </Block>
  );
}

interface DaySectionProps {
  day: TimedDay;
  /** Set only on the day that holds the selected stop. */
  selectedId: string | null;
}

function DaySectionView({ day, selectedId }: DaySectionProps): ReactElement {
  const tools = usePlannerTools();
  const { dayIndex, steps } = day;
  const number = dayNumber(dayIndex).toLowerCase();
  const openDay = (): void => tools.openSheet({ type: 'day', dayIndex });
  return (
    <View testID={`day-${dayIndex + 1}`}>
      <Block zone={dayIndex}>
        <DayHeading day={day} catalog={tools.catalog} money={tools.money}>
          {steps.length > 1 && (
            <Chip
              label="Best order"
              accessibilityLabel={`Best order for ${number}`}
              onPress={() => applyBestOrder(tools, day)}
            />
          )}
          <IconButton icon="ellipsis-vertical" label={`Options for ${number}`} onPress={openDay} />
        </DayHeading>
      </Block>
      {steps.map(step => (
        <StopRow
          key={step.visit.stop.id}
          day={day}
          step={step}
          selected={step.visit.stop.id === selectedId}
        />
      ))}
      <Block zone={dayIndex}>
        {steps.length === 0 && (
          <DropHint message="A free day. Drag a stop here, add one, or let us fill it." />
        )}
        <View style={styles.footer}>
          <ChipRow>
            <Chip
              icon="add-outline"
              label="Add"
              accessibilityLabel={`Add to ${number}`}
              onPress={() => tools.openAdd(dayIndex)}
            />
            {steps.length === 0 ? (
              <Chip
                icon="sparkles-outline"
                label="Fill this day"
                onPress={() => fillWithHighlights(tools, [dayIndex])}
              />
            ) : (
              <Chip
                icon="time-outline"
                label={`${clockFormat(day.start)} – ${clockFormat(day.end)}`}
                accessibilityLabel={`Start time of ${number}: ${clockFormat(day.start)}`}
                onPress={openDay}
              />
            )}
          </ChipRow>
        </View>
      </Block>
    </View>
  );
}

export const DaySection = memo(DaySectionView);

const styles = StyleSheet.create({
  footer: { paddingTop: space.xs, paddingBottom: space.xl },
});
