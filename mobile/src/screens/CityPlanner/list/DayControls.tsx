import { dayNumber } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, IconButton } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { space } from '../../../theme';
import { applyBestOrder, fillWithHighlights } from '../dayCommands';
import { Block } from '../drag/Block';
import { usePlannerTools } from '../plannerContext';
import { DropHint } from './DropHint';

interface DayButtonsProps {
  dayIndex: number;
  orderable: boolean;
}

export const DayButtons = memo(function DayButtonsView({
  dayIndex,
  orderable,
}: DayButtonsProps): ReactElement {
  const tools = usePlannerTools();
  const number = dayNumber(dayIndex).toLowerCase();
  return (
    <>
      {orderable && (
        <Chip
          label="Best order"
          accessibilityLabel={`Best order for ${number}`}
          onPress={() => applyBestOrder(tools, dayIndex)}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${number}`}
        onPress={() => tools.openSheet({ type: 'day', dayIndex })}
      />
    </>
  );
});

const AddChip = memo(function AddChipView({
  dayIndex,
}: Pick<DayFooterProps, 'dayIndex'>): ReactElement {
  const { openAdd } = usePlannerTools();
  return (
    <Chip
      icon="add-outline"
      label="Add"
      accessibilityLabel={`Add to ${dayNumber(dayIndex).toLowerCase()}`}
      onPress={() => openAdd(dayIndex)}
    />
  );
});

interface DayFooterProps {
  dayIndex: number;
  empty: boolean;
  start: number;
  end: number;
}

export const DayFooter = memo(function DayFooterView({
  dayIndex,
  empty,
  start,
  end,
}: DayFooterProps): ReactElement {
  const tools = usePlannerTools();
  const number = dayNumber(dayIndex).toLowerCase();
  const hours = `${clockFormat(start)} – ${clockFormat(end)}`;
  return (
    <Block zone={dayIndex}>
      {empty && <DropHint message="A free day. Drag a stop here, add one, or let us fill it." />}
      <View style={styles.footer}>
        <ChipRow>
          <AddChip dayIndex={dayIndex} />
          {empty ? (
            <Chip
              icon="sparkles-outline"
              label="Fill this day"
              onPress={() => fillWithHighlights(tools, [dayIndex])}
            />
          ) : (
            <Chip
              icon="time-outline"
              label={hours}
              accessibilityLabel={`${hours}, start time of ${number}`}
              onPress={() => tools.openSheet({ type: 'day', dayIndex })}
            />
          )}
        </ChipRow>
      </View>
    </Block>
  );
});

const styles = StyleSheet.create({
  footer: { paddingTop: space.xs, paddingBottom: space.xl },
});
