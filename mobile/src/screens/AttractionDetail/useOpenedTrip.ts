import type { Edit, Plan, Scheduler, TimedDay } from '@trip-planner/rules';
import { useDraft } from '../../context';
import { usePlanEditor } from '../../editing/usePlanEditor';
import { useStartEditing } from '../../editing/useStartEditing';
import { useTripView, type TripAddress } from '../../editing/useTripView';

export interface OpenedTrip {
  plan: Plan;
  days: readonly TimedDay[];
  scheduler: Scheduler;
  id: string;
  apply(edit: Edit, said?: string): boolean;
}

/** A draft is edited in place. An edit to any other trip opens the planner, on a copy if need be. */
export function useOpenedTrip({
  draftId,
  ...address
}: TripAddress & { draftId?: string }): OpenedTrip | undefined {
  const { editor } = usePlanEditor(useDraft(draftId));
  const { view } = useTripView(address);
  const startEditing = useStartEditing();
  if (editor) {
    const { draft, plan, days, scheduler, actions } = editor;
    return {
      plan,
      days,
      scheduler,
      id: draft.id,
      apply: actions.apply,
    };
  }
  return (
    view && {
      plan: view.plan,
      days: view.days,
      scheduler: view.scheduler,
      id: view.id,
      apply(edit) {
        startEditing.edit(view, edit);
        return true;
      },
    }
  );
}
