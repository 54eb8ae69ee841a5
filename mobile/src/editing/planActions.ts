import {
  applyEdit,
  findBookingClashes,
  recordStep,
  redo,
  undo,
  type Booking,
  type Catalog,
  type Edit,
  type Plan,
} from '@trip-planner/rules';
import { hideToast, showToast } from '../components/ui';
import type { DraftStore } from '../drafts';
import { haptics } from '../lib/haptics';
import { describeApplied, offerInstead } from './editFeedback';

export interface PlanActions {
  /** Applies an edit as one undo step, or says why not. `said` is shown with an Undo button. */
  apply(edit: Edit, said?: string): boolean;
  undo(): void;
  redo(): void;
}

function newClash(
  before: Plan,
  after: Plan,
  bookings: readonly Booking[],
  catalog: Catalog,
): string | undefined {
  const known = new Set(findBookingClashes(before, bookings, catalog).map(clash => clash.message));
  return findBookingClashes(after, bookings, catalog).find(clash => !known.has(clash.message))
    ?.message;
}

/** Each action reads the draft afresh, so two quick taps never work on the same old plan. */
export function planActions(
  store: DraftStore,
  draftId: string,
  catalog: Catalog,
  bookings: readonly Booking[] = [],
): PlanActions {
  function travel(step: typeof undo, direction: 'past' | 'future', verb: string): void {
    const history = store.get(draftId)?.history;
    const name = history?.[direction][0]?.name;
    if (history && name) {
      store.setHistory(draftId, step(history));
      showToast({ message: `${verb} ${name}` });
    }
  }

  const actions: PlanActions = {
    undo: () => travel(undo, 'past', 'Undo'),
    redo: () => travel(redo, 'future', 'Redo'),
    apply(edit, said) {
      const history = store.get(draftId)?.history;
      if (!history) {
        return false;
      }
      const result = applyEdit(history.plan, edit, catalog);
      if (!result.ok) {
        const offer = offerInstead(history.plan, edit, result);
        haptics.refuse();
        showToast({
          message: result.message,
          action: offer
            ? { label: offer.label, onPress: () => actions.apply(offer.edit) }
            : undefined,
        });
        return false;
      }
      if (result.plan === history.plan) {
        return true;
      }
      store.setHistory(draftId, recordStep(history, result));
      const clash = bookings.length > 0 && newClash(history.plan, result.plan, bookings, catalog);
      const message = [describeApplied(edit, result, said), clash].filter(Boolean).join('. ');
      if (message) {
        showToast({ message, action: { label: 'Undo', onPress: actions.undo } });
      } else {
        // An older Undo button would now undo this edit instead of the one that it names.
        hideToast();
      }
      return true;
    },
  };
  return actions;
}
