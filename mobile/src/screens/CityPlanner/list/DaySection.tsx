import { dayNumber, stopName, type Stop, type TimedDay } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayHeading } from '../../../components/trip/DayHeading';
import { LegLine } from '../../../components/trip/LegLine';
import { StopCard } from '../../../components/trip/StopCard';
import { TimedStops } from '../../../components/trip/TimedStops';
import { Chip, ChipRow, IconButton } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { space } from '../../../theme';
import { applyBestOrder, fillWithHighlights } from '../dayCommands';
import { Block } from '../drag/Block';
import { usePlannerTools } from '../plannerContext';
import { useLive } from '../useLive';
import { DropHint } from './DropHint';
import { FixButton } from './FixButton';
import { SwipeToRemove } from './SwipeToRemove';
import { useStopControls } from './useStopControls';

interface StopRowProps {
  stop: Stop;
  dayIndex: number;
  selected: boolean;
}

const StopRow = memo(function StopRowView({
  stop,
  dayIndex,
  selected,
}: StopRowProps): ReactElement {
  const { catalog, bookings } = usePlannerTools();
  const { row, remove } = useStopControls(stop);
  return (
    <Block zone={dayIndex} stopId={stop.id}>
      <LegLine />
      <SwipeToRemove onRemove={remove}>
        <StopCard
          {...{ ...row, stop, catalog, bookings, selected }}
          fix={<FixButton stopId={stop.id} name={stopName(stop, catalog)} dayIndex={dayIndex} />}
        />
      </SwipeToRemove>
    </Block>
  );
});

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
      <TimedStops
        day={day}
        money={tools.money}
        renderStop={stop => (
          <StopRow stop={stop} dayIndex={dayIndex} selected={stop.id === selectedId} />
        )}
      />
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
                accessibilityLabel={`Start time of ${number}: ${clockFormat(day.start)} – ${clockFormat(day.end)}`}
                onPress={openDay}
              />
            )}
          </ChipRow>
        </View>
      </Block>
    </View>
  );
}

const DrawnDay = memo(DaySectionView);

interface LiveDayProps extends DaySectionProps {
  live: boolean;
}

export function DaySection({ day, live, selectedId }: LiveDayProps): ReactElement {
  const now = useLive(({ days }) => (live ? days[day.dayIndex] : undefined));
  return <DrawnDay day={now?.stayId === day.stayId ? now : day} selectedId={selectedId} />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.xs, paddingBottom: space.xl },
});
