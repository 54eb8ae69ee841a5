import { capitalise, describePrice, formatDuration, type Attraction } from '@trip-planner/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceRow } from '../../../components/trip/PlaceRow';
import { IconButton, Text } from '../../../components/ui';
import { space, type InkRole } from '../../../theme';
import { addAttraction } from '../addAttraction';
import { usePlannerTools } from '../plannerContext';

export interface Outlook {
  words: string;
  color: InkRole;
  planned: boolean;
}

interface CandidateRowProps extends Outlook {
  attraction: Attraction;
  dayIndex: number | undefined;
}

export const CandidateRow = memo(function CandidateRowView({
  attraction,
  dayIndex,
  words,
  color,
  planned,
}: CandidateRowProps): ReactElement {
  const tools = usePlannerTools();
  const { name, category, visitMinutes } = attraction;
  const price = describePrice(attraction, tools.money.currency, tools.money.rates);
  return (
    <PlaceRow
      name={name}
      attraction={attraction}
      onPress={() => tools.openAttraction(attraction.id)}
      controls={
        <IconButton
          variant={planned ? 'plain' : 'solid'}
          icon={planned ? 'checkmark-outline' : 'add-outline'}
          label={planned ? `Add ${name} again` : `Add ${name}`}
          onPress={() => addAttraction(tools, attraction, dayIndex)}
          style={styles.add}
        />
      }>
      <Text variant="caption">{`${capitalise(category)} · ${formatDuration(visitMinutes)} · ${price}`}</Text>
      <Text variant="caption" color={color} style={styles.outlook}>
        {words}
      </Text>
    </PlaceRow>
  );
});

const styles = StyleSheet.create({
  add: { marginRight: space.sm },
  outlook: { fontWeight: '700' },
});
