import { countOf, emptyDays, LIMITS, type City } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { useCities } from '../../../api/catalog';
import { Button, ChoiceSheet, Sheet, Stepper, Text } from '../../../components/ui';
import { useDraftStore } from '../../../context';
import { newId } from '../../../lib/newId';
import { useStackNavigation } from '../../../navigation/useStackNavigation';

const USUAL_DAYS = 3;

interface NewTripSheetProps {
  onClose: () => void;
}

export function NewTripSheet({ onClose }: NewTripSheetProps): ReactElement {
  const store = useDraftStore();
  const navigation = useStackNavigation();
  const { data: cities = [] } = useCities();
  const [cityId, setCityId] = useState<string>();
  const [days, setDays] = useState(USUAL_DAYS);
  const city = cities.find(({ id }) => id === cityId);

  function start({ id, name }: City): void {
    const itineraryId = newId();
    const plan = {
      title: `${name} in ${countOf(days, 'day')}`,
      startDate: null,
      stays: [{ id: newId(), cityId: id, days: emptyDays(days) }],
      setAside: [],
    };
    store.create({ id: itineraryId, kind: 'curated', plan, keep: true });
    onClose();
    navigation.navigate('CityPlanner', { itineraryId });
  }

  return city ? (
    <Sheet
      title={`A trip to ${city.name}`}
      onClose={onClose}
      footer={<Button label="Open in the planner" onPress={() => start(city)} />}>
      <Stepper label="Days" value={days} min={1} max={LIMITS.tripDays} onChange={setDays} />
      <Text>
        Add stops and further cities in the planner. Only editors see the trip until it is
        published.
      </Text>
    </Sheet>
  ) : (
    <ChoiceSheet
      title="First city"
      choices={cities}
      chosenId={cityId}
      onChoose={setCityId}
      onClose={onClose}
    />
  );
}
