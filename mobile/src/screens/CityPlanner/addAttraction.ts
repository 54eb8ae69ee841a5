import { dayNumber, describeSlot, placeStop, stopsOf, type Attraction } from '@trip-planner/rules';
import { showToast } from '../../components/ui';
import { newId } from '../../lib/newId';
import type { PlannerTools } from './plannerContext';

/** Adds in one tap, on `dayIndex` or wherever it fits best. A second visit takes a second tap. */
export function addAttraction(
  tools: PlannerTools,
  attraction: Attraction,
  dayIndex?: number,
  again = false,
): void {
  const { plan, scheduler } = tools.latest();
  const present = stopsOf(plan).find(place => place.stop.attractionId === attraction.id);
  if (present && present.dayIndex !== null && !again) {
    showToast({
      message: `${attraction.name} is already on ${dayNumber(present.dayIndex).toLowerCase()}`,
      action: {
        label: 'Add again',
        onPress: () => addAttraction(tools, attraction, dayIndex, true),
      },
    });
    return;
  }
  const stop =
    present?.dayIndex === null ? present.stop : { id: newId(), attractionId: attraction.id };
  const { edit, slot } = placeStop(plan, stop, attraction.cityId, scheduler, dayIndex);
  tools.actions.apply(
    edit,
    slot ? `Added ${attraction.name}: ${describeSlot(slot, scheduler.catalog)}` : undefined,
  );
}
