import type { Draft } from '../drafts';

/** A fresh copy starts on suggested dates, and asks for the real ones without blocking the way. */
export function hasSuggestedDates(draft: Draft): boolean {
  return draft.isNew && Boolean(draft.sourceItineraryId) && !draft.edited && !draft.pendingPlan;
}
