import { useFocusEffect } from '@react-navigation/native';
import { cityName } from '@trip-planner/rules';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Text } from '../../components/ui';
import type { PlanEditor } from '../../editing/usePlanEditor';
import { space } from '../../theme';
import { AddPanel } from './add/AddPanel';
import { PinPreview } from './PinPreview';
import { usePlannerTools } from './plannerContext';
import { RestingSheet } from './RestingSheet';
import type { PlannerLayout } from './usePlannerLayout';
import type { Panel } from './usePlannerState';

interface PlannerPanelProps {
  panel: Panel;
  editor: PlanEditor;
  dayInView: number;
  layout: PlannerLayout;
  onClose: () => void;
}

/** The Add list or a pin's preview. Unlike a menu, it stays open under Attraction Detail. */
export function PlannerPanel({
  panel,
  editor,
  dayInView,
  layout,
  onClose,
}: PlannerPanelProps): ReactElement {
  const { catalog } = usePlannerTools();
  const { fullHeight, previewHeight, toolbarHeight } = layout;
  const onIndexChange = useCallback((index: number) => index === -1 && onClose(), [onClose]);

  useFocusEffect(
    useCallback(() => {
      const goBack = (): boolean => {
        onClose();
        return true;
      };
      return Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', goBack).remove
        : undefined;
    }, [onClose]),
  );

  if (panel.type === 'preview') {
    return (
      <RestingSheet
        key="preview"
        closable
        heights={previewHeight}
        index={0}
        toolbarHeight={toolbarHeight}
        onIndexChange={onIndexChange}>
        <PinPreview editor={editor} selectedId={panel.id} dayInView={dayInView} onDone={onClose} />
      </RestingSheet>
    );
  }
  const cityId = editor.days[panel.dayIndex ?? dayInView]?.cityId ?? '';
  const heading = (
    <Text variant="heading" role="heading" style={styles.title}>
      {`Add to ${cityName(cityId, catalog)}`}
    </Text>
  );
  return (
    <RestingSheet
      key="add"
      closable
      heights={fullHeight}
      index={0}
      toolbarHeight={toolbarHeight}
      onIndexChange={onIndexChange}
      heading={heading}>
      <AddPanel editor={editor} cityId={cityId} initialDay={panel.dayIndex} />
    </RestingSheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
