import {
  adoptPlan,
  dateOnDevice,
  duplicatePlan,
  suggestStartDate,
  type Edit,
  type Plan,
} from '@trip-planner/rules';
import { useAccount, useDraftStore, useMoney, useTravellerDefaults } from '../context';
import { newId } from '../lib/newId';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { planActions } from './planActions';
import type { TripView } from './useTripView';

export interface StartEditing {
  /** Opens the planner on the trip, or on a copy if it is not one's own. */
  edit(view: TripView, firstEdit?: Edit): void;
  /** The id of the draft that `edit` would open. */
  draftFor(view: TripView): string;
  /** Makes a draft that is a new copy, and returns its id. */
  copy(view: TripView): string;
}

export function useStartEditing(): StartEditing {
  const store = useDraftStore();
  const navigation = useStackNavigation();
  const [defaults] = useTravellerDefaults();
  const { user } = useAccount();
  const { currency } = useMoney();

  function adopt({ plan, scheduler }: TripView): Plan {
    const today = dateOnDevice(new Date());
    const wished = [plan.startDate, defaults.startDate].find(date => date && date >= today);
    return adoptPlan(plan, wished ?? suggestStartDate(plan, today, scheduler), {
      currency,
      ...defaults,
    });
  }

  function copy(view: TripView): string {
    const id = newId();
    store.create(
      view.own
        ? {
            id,
            plan: duplicatePlan(view.plan),
            sourceItineraryId: view.itinerary?.sourceItineraryId,
          }
        : { id, plan: adopt(view), sourceItineraryId: view.id },
    );
    return id;
  }

  function draftFor(view: TripView): string {
    if (view.own) {
      if (view.itinerary) {
        store.open(view.itinerary);
      }
      return view.id;
    }
    // Going back and tapping Edit again carries on, rather than leaving the first copy behind.
    const begun = store
      .list()
      .filter(draft => draft.isNew && draft.kind === 'user' && !(user && draft.pendingPlan))
      .find(draft => draft.sourceItineraryId === view.id);
    return begun?.id ?? copy(view);
  }

  return {
    copy,
    draftFor,
    edit(view, firstEdit) {
      const itineraryId = draftFor(view);
      if (firstEdit) {
        planActions(store, itineraryId, view.scheduler.catalog, view.bookings).apply(firstEdit);
      }
      navigation.push('CityPlanner', { itineraryId, ...(!view.own && { sourceId: view.id }) });
    },
  };
}
