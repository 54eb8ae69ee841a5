import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Badge, Card, Icon, Text } from '../ui';

interface PricedChoiceProps {
  name: string;
  price: string;
  detail?: string;
  badge?: string;
  selected: boolean;
  onPress: () => void;
}

/** One of several tickets or rooms, of which one is chosen. */
export function PricedChoice({
  name,
  price,
  detail,
  badge,
  selected,
  onPress,
}: PricedChoiceProps): ReactElement {
  return (
    <Card
      role="radio"
      aria-checked={selected}
      selected={selected}
      onPress={onPress}
      style={styles.card}>
      <Icon name={selected ? 'radio-button-on-outline' : 'radio-button-off-outline'} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Text variant="strong">{price}</Text>
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {badge ? <Badge label={badge} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
});
