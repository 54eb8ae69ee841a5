import { useEffect, type ReactElement } from 'react';
import { useDraftStore } from '../../context';
import { TripPlaceholder } from '../../editing/TripPlaceholder';
import { usePlanEditor } from '../../editing/usePlanEditor';
import { useStartEditing } from '../../editing/useStartEditing';
import { useTripView } from '../../editing/useTripView';
import type { StackScreenProps } from '../../navigation/routes';
import { Planner } from './Planner';

export function CityPlannerScreen({
  route,
  navigation,
}: StackScreenProps<'CityPlanner'>): ReactElement {
  const { itineraryId, sourceId } = route.params;
  const store = useDraftStore();
  const { view, draft, unavailable, query } = useTripView({ itineraryId });
  // This draft is a settled one. The rows that an edit touches follow it at once, through `useLive`.
  const { editor, catalogQuery } = usePlanEditor(draft);
  const { draftFor } = useStartEditing();
  const itinerary = view?.itinerary;
  const hasDraft = draft !== undefined;

  // A newer version from another device replaces a draft that holds no edit.
  useEffect(() => {
    if (hasDraft && itinerary) {
      store.open(itinerary);
    }
  }, [store, hasDraft, itinerary]);

  // Opened from a link: one's own trip is edited in place, and any other as a copy.
  useEffect(() => {
    if (!hasDraft && view && navigation.isFocused()) {
      navigation.setParams({
        itineraryId: draftFor(view),
        sourceId: view.own ? undefined : view.id,
      });
    } else if (unavailable && sourceId) {
      navigation.setParams({ itineraryId: sourceId, sourceId: undefined });
    }
  });

  if (editor) {
    return <Planner editor={editor} onBack={navigation.goBack} />;
  }
  return <TripPlaceholder unavailable={unavailable} query={hasDraft ? catalogQuery : query} />;
}
