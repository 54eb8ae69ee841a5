import { dayDetailsSchema } from '../contract';
import type { DayEdit, EditResult } from './edit';
import { daysOf, type Plan, type PlanDay } from './plan';
import { applied, NO_SUCH_DAY, refuse, withDay } from './results';
import { withoutUnset } from './values';

function reorder(plan: Plan, { day, dayIndex }: PlanDay, stopIds: readonly string[]): EditResult {
  const stops = [...new Set(stopIds)].flatMap(id => day.stops.filter(stop => stop.id === id));
  return stops.length === day.stops.length
    ? applied(
        withDay(plan, dayIndex, () => ({ ...day, stops })),
        `reorder day ${dayIndex + 1}`,
      )
    : refuse('The day has changed since that order was worked out.');
}

function swap(plan: Plan, first: PlanDay, second: PlanDay | undefined): EditResult {
  if (!second) {
    return NO_SUCH_DAY;
  }
  if (first.stay.cityId !== second.stay.cityId) {
    return refuse('Only days in the same city can be swapped.');
  }
  const half = withDay(plan, first.dayIndex, () => second.day);
  return applied(
    withDay(half, second.dayIndex, () => first.day),
    `swap days ${first.dayIndex + 1} and ${second.dayIndex + 1}`,
  );
}

export function applyDayEdit(plan: Plan, edit: DayEdit): EditResult {
  const target = daysOf(plan)[edit.dayIndex];
  if (!target) {
    return NO_SUCH_DAY;
  }
  switch (edit.type) {
    case 'reorderDay':
      return reorder(plan, target, edit.stopIds);
    case 'swapDays':
      return swap(plan, target, daysOf(plan)[edit.otherDayIndex]);
    case 'changeDay': {
      const problem = dayDetailsSchema.safeParse(edit.changes).error?.issues[0];
      return problem
        ? refuse(problem.message)
        : applied(
            withDay(plan, edit.dayIndex, day => withoutUnset({ ...day, ...edit.changes })),
            `change day ${edit.dayIndex + 1}`,
          );
    }
  }
}
