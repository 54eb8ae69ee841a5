import {
  dayLabel,
  describeSlotProblem,
  describeSlotWithinDay,
  findBestSlot,
  stopName,
  type Catalog,
  type Edit,
  type Stop,
  type TimedDay,
} from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow, Sheet } from '../ui';
import { describeFullness } from './dayWording';

interface DayChoicesProps {
  stop: Stop;
  days: readonly TimedDay[];
  catalog: Catalog;
  onChoose: (day: TimedDay, position: number) => void;
}

/** A row for each day, saying where the stop would go in it. */
export function DayChoices({ stop, days, catalog, onChoose }: DayChoicesProps): ReactElement {
  return (
    <View>
      {days.map(day => {
        const slot = findBestSlot([day], stop, catalog);
        const problem = slot && describeSlotProblem(slot);
        return (
          <ActionRow
            key={day.dayIndex}
            variant="menu"
            icon={problem ? 'warning-outline' : 'calendar-outline'}
            label={dayLabel(day)}
            detail={
              slot
                ? [problem, describeSlotWithinDay(slot, catalog)].filter(Boolean).join(' · ')
                : `No room: ${describeFullness(day)}`
            }
            disabled={!slot}
            onPress={() => slot && onChoose(day, slot.position)}
          />
        );
      })}
    </View>
  );
}

interface DayChoiceSheetProps {
  /** The stop to add, with its new id. */
  stop: Stop;
  cityId: string;
  days: readonly TimedDay[];
  catalog: Catalog;
  onEdit: (edit: Edit, said?: string) => unknown;
  onClose: () => void;
}

export function DayChoiceSheet({
  stop,
  cityId,
  days,
  catalog,
  onEdit,
  onClose,
}: DayChoiceSheetProps): ReactElement {
  const name = stopName(stop, catalog);
  const choose = (edit: Edit, said?: string): void => {
    onClose();
    onEdit(edit, said);
  };
  return (
    <Sheet title={`Add ${name}`} subtitle="Choose a day" onClose={onClose}>
      <View>
        <DayChoices
          stop={stop}
          days={days.filter(day => day.cityId === cityId)}
          catalog={catalog}
          onChoose={(day, position) =>
            choose(
              { type: 'addStop', stop, dayIndex: day.dayIndex, position },
              `Added ${name} to ${dayLabel(day)}`,
            )
          }
        />
        <ActionRow
          variant="menu"
          icon="bookmark-outline"
          label="Set aside"
          detail="Keep it without a day"
          onPress={() => choose({ type: 'addAside', stop, cityId })}
        />
      </View>
    </Sheet>
  );
}
