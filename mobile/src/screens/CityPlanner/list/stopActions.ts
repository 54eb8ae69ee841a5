import { findStop, placeStop, type Edit, type StopPlace } from '@trip-planner/rules';
import type { AccessibilityActionInfo } from 'react-native';
import { showToast } from '../../../components/ui';
import type { TimedPlan } from '../../../editing/usePlanEditor';
import type { PlannerTools } from '../plannerContext';

interface StopAction extends AccessibilityActionInfo {
  /** Null where there is nowhere to go. */
  toEdit(place: StopPlace, timed: TimedPlan): Edit | null;
}

/** A stop that is set aside has no neighbours, so any move puts it where it fits best. */
function moving(
  step: (place: StopPlace, dayIndex: number, timed: TimedPlan) => Edit | null,
): StopAction['toEdit'] {
  return (place, timed) =>
    place.dayIndex === null
      ? placeStop(timed.plan, place.stop, place.cityId, timed.scheduler).edit
      : step(place, place.dayIndex, timed);
}

function withinDay(step: number): StopAction['toEdit'] {
  return moving(({ stop, position }, dayIndex, { days }) =>
    days[dayIndex]?.steps[position + step]
      ? { type: 'moveStop', stopId: stop.id, dayIndex, position: position + step }
      : null,
  );
}

function acrossDays(step: number): StopAction['toEdit'] {
  return moving(({ stop, cityId }, dayIndex, { days }) =>
    days[dayIndex + step]?.cityId === cityId
      ? { type: 'moveStop', stopId: stop.id, dayIndex: dayIndex + step }
      : null,
  );
}

/** What a screen reader offers in place of dragging and swiping. */
export const STOP_ACTIONS: StopAction[] = [
  { name: 'earlier', label: 'Move earlier', toEdit: withinDay(-1) },
  { name: 'later', label: 'Move later', toEdit: withinDay(1) },
  { name: 'dayBefore', label: 'Move to the day before', toEdit: acrossDays(-1) },
  { name: 'dayAfter', label: 'Move to the day after', toEdit: acrossDays(1) },
  {
    name: 'setAside',
    label: 'Set aside',
    toEdit: ({ stop }) => ({ type: 'setAside', stopId: stop.id }),
  },
  {
    name: 'remove',
    label: 'Remove',
    toEdit: ({ stop }) => ({ type: 'removeStop', stopId: stop.id }),
  },
];

export function runStopAction(
  { actions, latest }: PlannerTools,
  stopId: string,
  name: string,
): void {
  const timed = latest();
  const place = findStop(timed.plan, stopId);
  const edit = place && STOP_ACTIONS.find(action => action.name === name)?.toEdit(place, timed);
  if (edit?.type === 'moveStop') {
    const where = edit.position === undefined ? 'the end' : `stop ${edit.position + 1}`;
    actions.apply(edit, `Moved to ${where} of day ${edit.dayIndex + 1}`);
  } else if (edit) {
    actions.apply(edit);
  } else {
    showToast({ message: 'It cannot move any further that way.' });
  }
}
