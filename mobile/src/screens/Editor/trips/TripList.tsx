import { useState, type ReactElement } from 'react';
import { useCities } from '../../../api/catalog';
import { useReadyMadeTrips } from '../../../api/editor';
import { TripRowCard } from '../../../components/trip/TripRowCard';
import { tripRows } from '../../../components/trip/tripRows';
import { Button, EmptyState, PagedList } from '../../../components/ui';
import { useDrafts, useDraftStore, useIsOnline } from '../../../context';
import { NewTripSheet } from './NewTripSheet';
import { TripMenu } from './TripMenu';

export function TripList(): ReactElement {
  const saved = useReadyMadeTrips();
  const { data: cities } = useCities();
  const store = useDraftStore();
  const { trips, unsaved } = tripRows(saved.data ?? [], useDrafts(), store.removedIds(), 'curated');
  const rows = [...unsaved, ...trips];
  const [creating, setCreating] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = rows.find(row => row.id === openId);
  return (
    <>
      <PagedList
        query={saved}
        items={saved.data && rows}
        online={useIsOnline()}
        header={
          <Button
            label="New ready-made trip"
            icon="add-outline"
            onPress={() => setCreating(true)}
          />
        }
        renderRow={row => <TripRowCard {...row} cities={cities} onOpen={setOpenId} />}
        empty={<EmptyState icon="map-outline" title="No ready-made trips yet" />}
      />
      {creating && <NewTripSheet onClose={() => setCreating(false)} />}
      {opened && <TripMenu row={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
