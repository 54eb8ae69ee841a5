import { stopName, type Stop, type TimedDay } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { DayHeading } from '../../../components/trip/DayHeading';
import { LegLine } from '../../../components/trip/LegLine';
import { StopCard } from '../../../components/trip/StopCard';
import { TimedStops } from '../../../components/trip/TimedStops';
import { Block } from '../drag/Block';
import { usePlannerTools } from '../plannerContext';
import { useLive } from '../useLive';
import { DayButtons, DayFooter } from './DayControls';
import { FixButton } from './FixButton';
import { SkippableView } from './SkippableView';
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
  const { row, remove } = useStopControls(stop, dayIndex);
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
  const { catalog, money } = usePlannerTools();
  const { dayIndex, steps } = day;
  return (
    <SkippableView testID={`day-${dayIndex + 1}`}>
      <Block zone={dayIndex}>
        <DayHeading day={day} catalog={catalog} money={money}>
          <DayButtons dayIndex={dayIndex} orderable={steps.length > 1} />
        </DayHeading>
      </Block>
      <TimedStops
        day={day}
        money={money}
        renderStop={stop => (
          <StopRow stop={stop} dayIndex={dayIndex} selected={stop.id === selectedId} />
        )}
      />
      <DayFooter dayIndex={dayIndex} empty={steps.length === 0} start={day.start} end={day.end} />
    </SkippableView>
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
