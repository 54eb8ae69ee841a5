import { dayLabel, findStep, stopName, type Edit, type StopPlace } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionRow, Sheet } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { usePlannerTools } from '../plannerContext';
import type { PlannerSheetProps } from './sheetProps';

interface StopMenuSheetProps extends PlannerSheetProps {
  place: StopPlace;
}

export function StopMenuSheet({
  editor,
  place: { stop },
  onClose,
}: StopMenuSheetProps): ReactElement {
  const { catalog, actions, openSheet } = usePlannerTools();
  const stopId = stop.id;
  const planned = findStep(editor.days, stopId);
  const choose = (edit: Edit): void => {
    onClose();
    actions.apply(edit);
  };
  return (
    <Sheet
      title={stopName(stop, catalog)}
      subtitle={
        planned ? `${dayLabel(planned.day)}, ${clockFormat(planned.step.start)}` : 'Set aside'
      }
      onClose={onClose}>
      <View>
        <ActionRow
          variant="menu"
          icon="swap-vertical-outline"
          label="Move"
          onPress={() => openSheet({ type: 'move', stopId })}
        />
        <ActionRow
          variant="menu"
          icon="create-outline"
          label="Note, length and time"
          onPress={() => openSheet({ type: 'stopDetails', stopId })}
        />
        {planned && (
          <>
            <ActionRow
              variant="menu"
              icon="repeat-outline"
              label="Replace"
              onPress={() => openSheet({ type: 'replace', stopId })}
            />
            <ActionRow
              variant="menu"
              icon="bookmark-outline"
              label="Set aside"
              onPress={() => choose({ type: 'setAside', stopId })}
            />
          </>
        )}
        <ActionRow
          variant="menu"
          danger
          icon="trash-outline"
          label="Remove"
          onPress={() => choose({ type: 'removeStop', stopId })}
        />
      </View>
    </Sheet>
  );
}
