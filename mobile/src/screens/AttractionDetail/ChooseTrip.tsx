import type { City } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMyItineraries } from '../../api/itineraries';
import { outlineOf } from '../../components/trip/tripOutline';
import { ActionRow, Button, Sheet } from '../../components/ui';
import { useDrafts } from '../../context';
import { ActionBar, barButton } from './ActionBar';

interface ChooseTripProps {
  city: City;
  onChoose: (itineraryId: string) => void;
}

/** Offers the traveller's drafts and saved trips that visit the city, if there are any. */
export function ChooseTrip({ city, onChoose }: ChooseTripProps): ReactElement | null {
  const [choosing, setChoosing] = useState(false);
  const drafts = useDrafts()
    .filter(draft => draft.kind === 'user')
    .map(({ id, history }) => ({ id, ...outlineOf(history.plan), detail: 'Draft' }));
  const saved = (useMyItineraries().data ?? [])
    .filter(({ id }) => !drafts.some(draft => draft.id === id))
    .map(trip => ({ ...trip, detail: 'Saved' }));
  const trips = [...drafts, ...saved].filter(trip => trip.cityIds.includes(city.id));
  if (trips.length === 0) {
    return null;
  }
  return (
    <>
      <ActionBar>
        <Button
          icon="add-outline"
          label="Add to a trip"
          style={barButton}
          onPress={() => setChoosing(true)}
        />
      </ActionBar>
      {choosing && (
        <Sheet
          title="Add to a trip"
          subtitle={`Your trips to ${city.name}`}
          onClose={() => setChoosing(false)}>
          <View>
            {trips.map(({ id, title, detail }) => (
              <ActionRow
                key={id}
                variant="menu"
                icon="map-outline"
                label={title}
                detail={detail}
                onPress={() => {
                  setChoosing(false);
                  onChoose(id);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
