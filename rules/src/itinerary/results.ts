import type { Applied, Refusal } from './edit';
import type { Day, Plan } from './plan';

export function applied(plan: Plan, name: string, displaced = 0): Applied {
  return { ok: true, plan, name, displaced };
}

export function refuse(message: string): Refusal {
  return { ok: false, message };
}

export const NO_SUCH_DAY = refuse('That day is no longer in the trip.');

/** The plan with one day changed. Every other day and stay keeps its identity. */
export function withDay(plan: Plan, dayIndex: number, change: (day: Day) => Day): Plan {
  let firstDay = 0;
  const stays = plan.stays.map(stay => {
    const offset = dayIndex - firstDay;
    firstDay += stay.days.length;
    return stay.days[offset]
      ? { ...stay, days: stay.days.map((day, at) => (at === offset ? change(day) : day)) }
      : stay;
  });
  return { ...plan, stays };
}

export function inserted<Item>(items: readonly Item[], item: Item, at = items.length): Item[] {
  return [...items.slice(0, at), item, ...items.slice(at)];
}
