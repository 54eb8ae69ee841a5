import {
  describeWarning,
  formatDistance,
  formatDuration,
  type RouteStep,
  type Stop,
  type TimedDay,
} from '@trip-planner/rules';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Money } from '../../context';
import { clockFormat } from '../../lib/clockFormat';
import { describeStopPrice } from './dayWording';
import { KeyedRows } from './KeyedRows';

const NOTICEABLE_GAP_MINUTES = 20;

/** All that a row says which depends on the stops around it. */
export interface StopReading {
  number: number;
  /** The estimated way there, and any free time before the visit. */
  way: string;
  mode: 'walk' | 'ride' | undefined;
  time: string;
  facts: string;
  warning: string | null;
}

function joined(parts: unknown[]): string {
  return parts.filter(Boolean).join(' · ');
}

function readStop(day: TimedDay, step: RouteStep, position: number, money: Money): StopReading {
  const { leg, start, arrival, visit } = step;
  const gap = start - arrival;
  const fromHotel = day.visits.slice(0, position).every(({ point }) => !point);
  return {
    number: position + 1,
    mode: leg?.mode,
    way: joined([
      leg &&
        `About ${formatDuration(leg.minutes)} ${leg.mode}${fromHotel ? ' from your hotel' : ''}`,
      leg && formatDistance(leg.meters),
      gap >= NOTICEABLE_GAP_MINUTES && `${formatDuration(gap)} free`,
    ]),
    time: clockFormat(start),
    facts: joined([
      visit.stop.fixedTime && 'fixed',
      formatDuration(visit.minutes),
      describeStopPrice(day, position, money),
      visit.attraction && day.date && visit.doors === null && 'Hours unknown',
    ]),
    warning: describeWarning(step, day.date, clockFormat),
  };
}

const ReadingContext = createContext<StopReading>({
  number: 0,
  way: '',
  mode: undefined,
  time: '',
  facts: '',
  warning: null,
});

export function useStopReading(): StopReading {
  return useContext(ReadingContext);
}

interface ReadingWordsProps {
  part: 'number' | 'way' | 'time' | 'facts';
}

/** Goes inside a `Text`, whose words then change without its being drawn again. */
export function ReadingWords({ part }: ReadingWordsProps): string {
  return String(useStopReading()[part]);
}

interface ReadingProps extends StopReading {
  children: ReactNode;
}

function Reading({
  number,
  way,
  mode,
  time,
  facts,
  warning,
  children,
}: ReadingProps): ReactElement {
  const reading = useMemo(
    () => ({ number, way, mode, time, facts, warning }),
    [number, way, mode, time, facts, warning],
  );
  return <ReadingContext value={reading}>{children}</ReadingContext>;
}

interface TimedStopsProps {
  day: TimedDay;
  money: Money;
  renderStop: (stop: Stop) => ReactElement;
}

/** A day's rows. Times reach them through context, so a new order redraws words and not whole rows. */
export function TimedStops({ day, money, renderStop }: TimedStopsProps): ReactElement {
  return (
    <KeyedRows>
      {day.steps.map((step, position) => (
        <Reading key={step.visit.stop.id} {...readStop(day, step, position, money)}>
          {renderStop(step.visit.stop)}
        </Reading>
      ))}
    </KeyedRows>
  );
}
