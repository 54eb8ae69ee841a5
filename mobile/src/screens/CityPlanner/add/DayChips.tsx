import { dayNumber, formatDate, type TimedDay } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/ui';

interface DayChipsProps {
  days: readonly TimedDay[];
  /** Undefined leaves the choice to the planner. */
  value: number | undefined;
  onChange: (dayIndex: number | undefined) => void;
}

function DayChipsView({ days, value, onChange }: DayChipsProps): ReactElement | null {
  return days.length > 1 ? (
    <ChipRow scrolls>
      <Chip
        icon="sparkles-outline"
        label="Best day"
        selected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {days.map(({ dayIndex, date }) => (
        <Chip
          key={dayIndex}
          label={[dayNumber(dayIndex), date && formatDate(date, 'EEE')].filter(Boolean).join(', ')}
          selected={dayIndex === value}
          onPress={() => onChange(dayIndex)}
        />
      ))}
    </ChipRow>
  ) : null;
}

function look({ days, value }: DayChipsProps): string {
  return `${value} ${days.map(day => `${day.dayIndex} ${day.date}`)}`;
}

// Adding a stop gives new days with the same dates.
export const DayChips = memo(
  DayChipsView,
  (a, b) => a.onChange === b.onChange && look(a) === look(b),
);
