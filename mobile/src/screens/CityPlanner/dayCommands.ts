import {
  countOf,
  dayNumber,
  fillDays,
  findBetterOrder,
  formatDuration,
  type Route,
} from '@trip-planner/rules';
import { showToast } from '../../components/ui';
import { newId } from '../../lib/newId';
import type { PlannerTools } from './plannerContext';

function describeGain(before: Route, after: Route): string {
  const warnings = before.warningCount - after.warningCount;
  const travel = before.travelMinutes - after.travelMinutes;
  const waiting = before.end - after.end - travel;
  const gains = [
    warnings > 0 && `clears ${countOf(warnings, 'warning')}`,
    travel > 0 && `saves ${formatDuration(travel)} of travel`,
    waiting > 0 && `saves ${formatDuration(waiting)} of waiting`,
  ].filter(Boolean);
  return `Best order ${gains.join(' and ') || 'puts meals, evenings and fixed times where they belong'}`;
}

export function applyBestOrder({ actions, latest }: PlannerTools, dayIndex: number): void {
  const day = latest().days[dayIndex];
  const better = day && findBetterOrder(day);
  if (better) {
    actions.apply(better.edit, describeGain(day, better.route));
  } else {
    showToast({ message: `${dayNumber(dayIndex)} is already in its best order` });
  }
}

export function fillWithHighlights(
  { actions, latest, money }: PlannerTools,
  dayIndexes: number[],
): void {
  const { plan, scheduler } = latest();
  const edit = fillDays(plan, dayIndexes, scheduler, { newId, rates: money.rates });
  if (edit) {
    actions.apply(edit, dayIndexes.length === 1 ? 'Filled the day' : 'Filled with highlights');
  } else {
    showToast({ message: 'Nothing else that is worth the time fits here, so it stays free.' });
  }
}
