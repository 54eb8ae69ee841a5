import { findStop, placeStop, type Edit, type StopPlace } from '@trip-planner/rules';
import type { AccessibilityActionInfo } from 'react-native';
import type { TimedPlan } from '../../../editing/usePlanEditor';
import type { PlannerTools } from '../plannerContext';

interface StopAction extends AccessibilityActionInfo {
  toEdit(place: StopPlace, timed: TimedPlan): Edit;
}

function withinDay(step: number): StopAction['toEdit'] {
  return ({ stop, dayIndex, position, cityId }, { plan, scheduler }) =>
    dayIndex === null
      ? placeStop(plan, stop, cityId, scheduler).edit
      : { type: 'moveStop', stopId: stop.id, dayIndex, position: Math.max(0, position + step) };
}

function acrossDays(step: number): StopAction['toEdit'] {
  return ({ stop, dayIndex }) => ({
    type: 'moveStop',
    stopId: stop.id,
    dayIndex: (dayIndex ?? 0) + step,
  });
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
  if (edit) {
    actions.apply(edit, edit.type === 'moveStop' ? `Moved to day ${edit.dayIndex + 1}` : undefined);
  }
}
