import {
  dayNumber,
  describeSlot,
  describeSlotProblem,
  placeStop,
  type Attraction,
  type TimedDay,
} from '@trip-planner/rules';
import type { PlanEditor } from '../../../editing/usePlanEditor';
import type { InkRole } from '../../../theme';

export interface Outlook {
  words: string;
  color: InkRole;
  planned: boolean;
}

/** The first day that holds the attraction, or -1. */
export function plannedDayOf(days: readonly TimedDay[], attractionId: string): number {
  return days.findIndex(({ day }) => day.stops.some(stop => stop.attractionId === attractionId));
}

export function plannedOutlook(dayIndex: number): Outlook {
  return { words: `Planned on ${dayNumber(dayIndex).toLowerCase()}`, color: 'body', planned: true };
}

/** Says for any attraction where it is planned or would fit. Each is worked out once, when first shown. */
export function outlooksFor(
  { plan, scheduler }: Pick<PlanEditor, 'plan' | 'scheduler'>,
  dayIndex?: number,
): (attraction: Attraction) => Outlook {
  const known = new Map<Attraction, Outlook>();

  function workOut({ id, cityId }: Attraction): Outlook {
    const planned = plannedDayOf(scheduler.time(plan), id);
    if (planned >= 0) {
      return plannedOutlook(planned);
    }
    const { slot } = placeStop(plan, { id, attractionId: id }, cityId, scheduler, dayIndex);
    const problem = slot
      ? describeSlotProblem(slot)
      : `No room on ${dayIndex === undefined ? 'any' : 'that'} day`;
    const words = [
      plan.setAside.some(stop => stop.attractionId === id) && 'Set aside',
      slot && describeSlot(slot, scheduler.catalog),
      problem,
    ];
    return {
      words: words.filter(Boolean).join(' · '),
      color: problem ? 'warning' : 'accent',
      planned: false,
    };
  }

  return attraction => {
    const outlook = known.get(attraction) ?? workOut(attraction);
    known.set(attraction, outlook);
    return outlook;
  };
}
