import type { Booking, Plan, Scheduler, TimedDay } from '@trip-planner/rules';
import { useMemo } from 'react';
import { useDraftStore } from '../context';
import type { Draft } from '../drafts';
import { planActions, type PlanActions } from './planActions';
import { useScheduler, type TripScheduler } from './useScheduler';
import { useTripBookings } from './useTripBookings';

export interface TimedPlan {
  plan: Plan;
  days: readonly TimedDay[];
  scheduler: Scheduler;
}

export interface PlanEditor extends TimedPlan {
  draft: Draft;
  bookings: readonly Booking[];
  /** The same object from edit to edit. */
  actions: PlanActions;
}

export interface PlanEditorState {
  /** Undefined without a draft, and until its places have loaded. */
  editor: PlanEditor | undefined;
  catalogQuery: TripScheduler['catalogQuery'];
}

export function usePlanEditor(draft: Draft | undefined): PlanEditorState {
  const store = useDraftStore();
  const draftId = draft?.id;
  const { bookings, originOf } = useTripBookings(draftId);
  const { scheduler, catalogQuery } = useScheduler(draft?.history.plan, originOf);
  const actions = useMemo(
    () => draftId && scheduler && planActions(store, draftId, scheduler.catalog, bookings),
    [store, draftId, scheduler, bookings],
  );
  const editor = useMemo(() => {
    if (!draft || !scheduler || !actions) {
      return undefined;
    }
    const { plan } = draft.history;
    return { draft, plan, days: scheduler.time(plan), scheduler, bookings, actions };
  }, [draft, scheduler, bookings, actions]);
  return { editor, catalogQuery };
}
