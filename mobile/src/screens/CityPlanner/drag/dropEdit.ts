import { applyEdit, findStep, type Edit, type StepOnDay } from '@trip-planner/rules';
import type { TimedPlan } from '../../../editing/usePlanEditor';
import type { Drop } from './dropTarget';

export function dropEdit(stopId: string, { zone, position }: Drop): Edit {
  return zone === 'aside'
    ? { type: 'setAside', stopId }
    : { type: 'moveStop', stopId, dayIndex: zone, position };
}

/** With neither, the stop would be set aside. */
interface DropOutcome {
  refusal?: string;
  landed?: StepOnDay;
}

/** What letting go here would do. */
export function foreseeDrop(
  { plan, scheduler }: TimedPlan,
  stopId: string,
  drop: Drop,
): DropOutcome {
  const result = applyEdit(plan, dropEdit(stopId, drop), scheduler.catalog);
  return result.ok
    ? { landed: findStep(scheduler.time(result.plan), stopId) }
    : { refusal: result.message };
}
