import type { Draft } from '../drafts';

/** A fresh copy has dates already, and asks for the traveller's own without blocking the way. */
export function isFreshCopy(draft: Draft): boolean {
  return draft.isNew && Boolean(draft.sourceItineraryId) && !draft.edited && !draft.pendingPlan;
}
