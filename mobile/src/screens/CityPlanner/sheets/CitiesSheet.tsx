import { cityName, countOf, LIMITS, type Edit, type Plan, type Stay } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  Sheet,
  Stepper,
  Text,
} from '../../../components/ui';
import { usePlannerTools } from '../plannerContext';
import type { PlannerSheetProps } from './sheetProps';

interface StayCardProps {
  plan: Plan;
  stay: Stay;
  position: number;
}

function StayCard({ plan, stay, position }: StayCardProps): ReactElement {
  const { actions, catalog } = usePlannerTools();
  const [wishedChange, setWishedChange] = useState(0);
  const stayId = stay.id;
  const name = cityName(stay.cityId, catalog);
  const nights = stay.days.length;
  const alone = plan.stays.length === 1;

  /** Where the night can come from or go to. */
  const waysTo = (wanted: number): [label: string, edit: Edit][] => [
    ...plan.stays
      .filter(other => other !== stay && (wanted < nights || other.days.length > 1))
      .map((other): [string, Edit] =>
        wanted > nights
          ? [
              `From ${cityName(other.cityId, catalog)}`,
              { type: 'moveNight', fromStayId: other.id, toStayId: stayId },
            ]
          : [
              `To ${cityName(other.cityId, catalog)}`,
              { type: 'moveNight', fromStayId: stayId, toStayId: other.id },
            ],
      ),
    [
      wanted > nights ? 'Lengthen the trip' : 'Shorten the trip',
      { type: 'setNights', stayId, nights: wanted },
    ],
  ];
  const wish = (wanted: number): unknown =>
    alone || wanted < 1
      ? actions.apply({ type: 'setNights', stayId, nights: wanted })
      : setWishedChange(wanted - nights);
  const moveBy = (step: number): unknown =>
    actions.apply({ type: 'moveCity', stayId, position: position + step });

  return (
    <Card testID="stay">
      <View style={styles.row}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="arrow-up-outline"
          label={`Move ${name} earlier`}
          disabled={position === 0}
          onPress={() => moveBy(-1)}
        />
        <IconButton
          icon="arrow-down-outline"
          label={`Move ${name} later`}
          disabled={position === plan.stays.length - 1}
          onPress={() => moveBy(1)}
        />
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => actions.apply({ type: 'removeCity', stayId })}
        />
      </View>
      <Stepper
        hideLabel
        label={`nights in ${name}`}
        value={nights}
        min={0}
        max={LIMITS.tripDays}
        format={count => countOf(count, 'night')}
        onChange={wish}
      />
      {wishedChange !== 0 && (
        <>
          <Text variant="caption" color="body">
            {wishedChange > 0
              ? 'Where does the extra night come from?'
              : 'Where does the night go?'}
          </Text>
          <ChipRow>
            {waysTo(nights + wishedChange).map(([label, edit], at) => (
              <Chip
                key={at}
                label={label}
                onPress={() => {
                  setWishedChange(0);
                  actions.apply(edit);
                }}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Card>
  );
}

export function CitiesSheet({ editor: { plan, days }, onClose }: PlannerSheetProps): ReactElement {
  const { openSheet } = usePlannerTools();
  return (
    <Sheet
      title="Cities and nights"
      subtitle={`${countOf(days.length, 'day')} in all`}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add-outline"
          label="Add a city"
          onPress={() => openSheet({ type: 'addCity' })}
        />
      }>
      {plan.stays.map((stay, position) => (
        <StayCard key={stay.id} plan={plan} stay={stay} position={position} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -8, marginRight: -8 },
  name: { flex: 1 },
});
