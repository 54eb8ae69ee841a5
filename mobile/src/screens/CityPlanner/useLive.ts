import { useSyncExternalStore } from 'react';
import { useDraftStore } from '../../context';
import type { TimedPlan } from '../../editing/usePlanEditor';
import { usePlannerTools } from './plannerContext';

/**
 * A part of the plan as it is now, or undefined once the draft is gone. What reads this shows an
 * edit in the next frame; the rest of the planner follows when there is time.
 */
export function useLive<Part>(select: (timed: TimedPlan) => Part): Part | undefined {
  const store = useDraftStore();
  const { draftId, latest } = usePlannerTools();
  return useSyncExternalStore(store.subscribe, () => store.get(draftId) && select(latest()));
}
