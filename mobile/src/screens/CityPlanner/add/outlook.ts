import {
  dayNumber,
  describeSlot,
  describeSlotProblem,
  placeStop,
  stopsOf,
  type Attraction,
} from '@trip-planner/rules';
import type { PlanEditor } from '../../../editing/usePlanEditor';
import type { InkRole } from '../../../theme';

export interface Outlook {
  words: string;
  color: InkRole;
  planned: boolean;
}

/** Says for any attraction where it is planned or would fit. Each is worked out once, when first shown. */
export function outlooksFor(
  { plan, scheduler }: Pick<PlanEditor, 'plan' | 'scheduler'>,
  dayIndex?: number,
): (attraction: Attraction) => Outlook {
  const plannedOn = new Map(
    stopsOf(plan)
      .reverse()
      .map(place => [place.stop.attractionId, place.dayIndex]),
  );
  const known = new Map<Attraction, Outlook>();

  function workOut({ id, cityId }: Attraction): Outlook {
    const planned = plannedOn.get(id);
    if (typeof planned === 'number') {
      return {
        words: `Planned on ${dayNumber(planned).toLowerCase()}`,
        color: 'body',
        planned: true,
      };
    }
    const { slot } = placeStop(plan, { id, attractionId: id }, cityId, scheduler, dayIndex);
    const problem = slot
      ? describeSlotProblem(slot)
      : `No room on ${dayIndex === undefined ? 'any' : 'that'} day`;
    const words = [
      planned === null && 'Set aside',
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
