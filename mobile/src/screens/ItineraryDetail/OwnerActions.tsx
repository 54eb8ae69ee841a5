import { countOf } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, ConfirmSheet, showToast } from '../../components/ui';
import { useDraftStore } from '../../context';
import { useSaveAndShow } from '../../editing/useSaveAndShow';
import { useStartEditing } from '../../editing/useStartEditing';
import type { TripView } from '../../editing/useTripView';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Sharing } from './Sharing';

interface OwnerActionsProps {
  view: TripView;
}

export function OwnerActions({ view }: OwnerActionsProps): ReactElement {
  const store = useDraftStore();
  const navigation = useStackNavigation();
  const { copy } = useStartEditing();
  const saveAndShow = useSaveAndShow();
  const [deleting, setDeleting] = useState(false);
  const { length: bookingCount } = view.bookings;

  const remove = (): void => {
    setDeleting(false);
    navigation.popTo('Tabs', { screen: 'Dashboard' });
    store.remove(view.id);
    showToast({ message: `Deleted “${view.plan.title}”` });
  };
  const others = (
    <>
      <Chip icon="copy-outline" label="Duplicate" onPress={() => saveAndShow(copy(view))} />
      <Chip icon="trash-outline" label="Delete" onPress={() => setDeleting(true)} />
    </>
  );

  return (
    <>
      {view.itinerary ? (
        <Sharing itinerary={view.itinerary}>{others}</Sharing>
      ) : (
        <ChipRow>{others}</ChipRow>
      )}
      {deleting && (
        <ConfirmSheet
          title="Delete this trip?"
          message={
            bookingCount > 0
              ? `It has ${countOf(bookingCount, 'booking')}. Bookings are not cancelled, and stay on your Dashboard. The plan is deleted for good.`
              : 'The plan and its notes are deleted for good.'
          }
          confirmLabel="Delete trip"
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
