import {
  daysInCity,
  DEFAULT_STOP_MINUTES,
  describeSlot,
  formatDuration,
  LIMITS,
  placeStop,
} from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ChipRow, Field, Sheet, Stepper } from '../../../components/ui';
import { newId } from '../../../lib/newId';
import { DayChips } from '../add/DayChips';
import { usePlannerTools, type OpenSheet } from '../plannerContext';
import type { PlannerSheetProps } from './sheetProps';

const COMMON_STOPS = [
  ['Lunch', 60],
  ['Dinner', 90],
  ['Coffee', 30],
  ['Rest', 60],
] as const;

interface OwnStopSheetProps extends PlannerSheetProps {
  start: Extract<OpenSheet, { type: 'ownStop' }>;
}

export function OwnStopSheet({
  editor: { plan, scheduler, days },
  start,
  onClose,
}: OwnStopSheetProps): ReactElement {
  const { actions, catalog } = usePlannerTools();
  const { cityId, point } = start;
  const [name, setName] = useState(start.name ?? '');
  const [visitMinutes, setVisitMinutes] = useState(DEFAULT_STOP_MINUTES);
  const [dayIndex, setDayIndex] = useState(start.dayIndex);
  const [tried, setTried] = useState(false);

  const add = (): void => {
    const own = { name: name.trim(), ...(point && { point }) };
    setTried(true);
    if (own.name) {
      const stop = { id: newId(), own, visitMinutes };
      const { edit, slot } = placeStop(plan, stop, cityId, scheduler, dayIndex);
      onClose();
      // With no room it is set aside, so that its name and point are not lost.
      if (slot) {
        actions.apply(edit, `Added ${own.name}: ${describeSlot(slot, catalog)}`);
      } else {
        actions.apply(
          { type: 'addAside', stop, cityId },
          `There is no room for ${own.name} then, so it is in Set aside`,
        );
      }
    }
  };

  return (
    <Sheet
      title="A stop of your own"
      subtitle={point && 'At the point that you chose on the map'}
      onClose={onClose}
      footer={<Button label="Add stop" onPress={add} />}>
      <Field
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={add}
        maxLength={LIMITS.titleLength}
        error={tried && !name.trim() ? 'Give the stop a name.' : undefined}
      />
      <ChipRow>
        {COMMON_STOPS.map(([common, minutes]) => (
          <Chip
            key={common}
            label={common}
            onPress={() => {
              setName(common);
              setVisitMinutes(minutes);
            }}
          />
        ))}
      </ChipRow>
      <Stepper
        label="Length"
        value={visitMinutes}
        min={15}
        max={LIMITS.minutesPerDay}
        step={15}
        format={formatDuration}
        onChange={setVisitMinutes}
      />
      <DayChips days={daysInCity(days, cityId)} value={dayIndex} onChange={setDayIndex} />
    </Sheet>
  );
}
