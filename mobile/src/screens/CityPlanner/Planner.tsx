import { cityIdsOf, countWarnings } from '@trip-planner/rules';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanEditor } from '../../editing/usePlanEditor';
import { useSaveAndShow } from '../../editing/useSaveAndShow';
import { colors, ToneContext } from '../../theme';
import { DayStrip } from './DayStrip';
import { StayList } from './list/StayList';
import { MapBehind } from './MapBehind';
import { PlannerToolsContext } from './plannerContext';
import { PlannerPanel } from './PlannerPanel';
import { RestingSheet } from './RestingSheet';
import { OpenSheetView } from './sheets/OpenSheetView';
import { Toolbar } from './Toolbar';
import { TopBar } from './TopBar';
import { TripHeading } from './TripHeading';
import { useAskedForDates } from './useAskedForDates';
import { usePlannerLayout } from './usePlannerLayout';
import { usePlannerState } from './usePlannerState';

const HEADING = <TripHeading />;

interface PlannerProps {
  editor: PlanEditor;
  onBack: () => void;
}

function PlannerView({ editor, onBack }: PlannerProps): ReactElement {
  const { tools, dayInView, setDayInView, wanted, sheets, panel, closePanel, selectedId, select } =
    usePlannerState(editor);
  useAskedForDates(tools);
  const layout = usePlannerLayout(panel?.type === 'preview');
  const saveAndShow = useSaveAndShow();
  const [wholeTrip, setWholeTrip] = useState(false);
  const { id, history } = editor.draft;
  const save = useCallback(() => saveAndShow(id), [saveAndShow, id]);
  const toggleWholeTrip = useCallback(() => setWholeTrip(shown => !shown), []);
  const severalCities = cityIdsOf(editor.plan).length > 1;
  const adding = panel?.type === 'add';

  return (
    <PlannerToolsContext value={tools}>
      <View testID="planner" style={styles.screen}>
        <MapBehind
          days={editor.days}
          dayInView={dayInView}
          wholeTrip={wholeTrip && severalCities}
          selectedId={selectedId}
          insets={layout.mapInsets}
          onSelect={select}
          onLeaveWholeTrip={toggleWholeTrip}
        />
        <ToneContext value="light">
          <TopBar
            warningCount={countWarnings(editor.days)}
            wholeTrip={severalCities ? wholeTrip : undefined}
            onToggleWholeTrip={toggleWholeTrip}
            onBack={onBack}
          />
          <View style={[styles.column, { width: layout.columnWidth ?? '100%' }]}>
            <View
              testID="sheet-host"
              aria-hidden={panel !== null}
              style={[styles.column, styles.days, panel?.type === 'preview' && styles.putAway]}>
              <RestingSheet
                heights={layout.heights}
                index={layout.restIndex}
                toolbarHeight={layout.toolbarHeight}
                onIndexChange={layout.setRestIndex}
                heading={HEADING}>
                <DayStrip editor={editor} dayInView={dayInView} />
                <StayList
                  key={editor.days[dayInView]?.stayId}
                  editor={editor}
                  hidden={adding}
                  {...{ dayInView, selectedId, wanted }}
                  onDayInView={setDayInView}
                />
              </RestingSheet>
            </View>
            {panel && (
              <PlannerPanel
                panel={panel}
                editor={editor}
                dayInView={dayInView}
                layout={layout}
                onClose={closePanel}
              />
            )}
            <Toolbar
              undoName={history.past[0]?.name}
              redoName={history.future[0]?.name}
              adding={adding}
              onDoneAdding={closePanel}
              onSave={save}
            />
          </View>
          <OpenSheetView sheets={sheets} editor={editor} onLeave={onBack} />
        </ToneContext>
      </View>
    </PlannerToolsContext>
  );
}

export const Planner = memo(PlannerView);

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  column: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  days: { right: 0 },
  // Moved off the screen rather than removed, so that the list keeps its place.
  putAway: { transform: [{ translateY: '100%' }] },
});
