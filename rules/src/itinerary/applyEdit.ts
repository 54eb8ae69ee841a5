import type { Catalog } from '../catalog';
import { tripSettingsSchema, type TripSettings } from '../contract';
import { samePlan } from './content';
import { applyDayEdit } from './dayEdits';
import type { Edit, EditResult } from './edit';
import type { Plan } from './plan';
import { applied, refuse } from './results';
import { applyStayEdit } from './stayEdits';
import { applyStopEdit } from './stopEdits';
import { withoutUnset } from './values';

function changeTrip(plan: Plan, changes: Partial<TripSettings>): EditResult {
  const checked = tripSettingsSchema.safeParse({ ...plan, ...changes });
  if (!checked.success) {
    return refuse(checked.error.issues[0]?.message ?? 'That cannot be set.');
  }
  const onlyDates = Object.keys(changes).every(field => field === 'startDate');
  return applied(
    withoutUnset({ ...plan, ...checked.data }),
    onlyDates ? 'change dates' : 'change trip details',
  );
}

function applyAll(plan: Plan, edits: readonly Edit[], name: string, catalog: Catalog): EditResult {
  let soFar = applied(plan, name);
  for (const edit of edits) {
    const step = dispatch(soFar.plan, edit, catalog);
    if (!step.ok) {
      return step;
    }
    soFar = applied(step.plan, name, soFar.displaced + step.displaced);
  }
  return soFar;
}

function dispatch(plan: Plan, edit: Edit, catalog: Catalog): EditResult {
  switch (edit.type) {
    case 'batch':
      return applyAll(plan, edit.edits, edit.name, catalog);
    case 'changeTrip':
      return changeTrip(plan, edit.changes);
    case 'reorderDay':
    case 'swapDays':
    case 'changeDay':
      return applyDayEdit(plan, edit);
    case 'addCity':
    case 'removeCity':
    case 'moveCity':
    case 'moveNight':
    case 'setNights':
    case 'setLength':
      return applyStayEdit(plan, edit, catalog);
    default:
      return applyStopEdit(plan, edit, catalog);
  }
}

/** The one way to change a plan. Days that the edit did not touch keep their identity. */
export function applyEdit(plan: Plan, edit: Edit, catalog: Catalog): EditResult {
  const result = dispatch(plan, edit, catalog);
  return result.ok && samePlan(result.plan, plan) ? { ...result, plan } : result;
}
