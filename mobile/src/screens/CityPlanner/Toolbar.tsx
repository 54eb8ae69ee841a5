import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/ui';
import { colors, size, space } from '../../theme';
import { usePlannerTools } from './plannerContext';

export const TOOLBAR_HEIGHT = size.control + 2 * space.sm;

interface ToolbarProps {
  undoName: string | undefined;
  redoName: string | undefined;
  adding: boolean;
  onDoneAdding: () => void;
  onSave: () => void;
}

/** The planner's main actions, under the thumb. */
export const Toolbar = memo(function ToolbarView({
  undoName,
  redoName,
  adding,
  onDoneAdding,
  onSave,
}: ToolbarProps): ReactElement {
  const { actions, openAdd } = usePlannerTools();
  return (
    <View
      testID="planner-toolbar"
      style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom + space.sm }]}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        accessibilityHint={undoName && `Undo ${undoName}`}
        disabled={!undoName}
        onPress={actions.undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        accessibilityHint={redoName && `Redo ${redoName}`}
        disabled={!redoName}
        onPress={actions.redo}
      />
      <Button
        variant="secondary"
        label={adding ? 'Done' : 'Add'}
        onPress={adding ? onDoneAdding : openAdd}
        style={styles.button}
      />
      <Button label="Save" onPress={onSave} style={styles.button} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
  button: { flex: 1, marginLeft: space.xs, paddingHorizontal: space.xs },
});
