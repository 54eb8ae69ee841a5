import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, Text } from '../ui';
import { useStopReading } from './TimedStops';

const ICONS = { walk: 'walk-outline', ride: 'bus-outline', rest: 'cafe-outline' } as const;

/** What happens between the stop before and this one. It belongs inside `TimedStops`. */
export function LegLine(): ReactElement {
  const { way, mode } = useStopReading();
  if (!way) {
    return <View style={styles.gap} />;
  }
  return (
    <View style={styles.leg}>
      <Icon name={ICONS[mode ?? 'rest']} size={15} color="muted" />
      <Text variant="caption" style={styles.words}>
        {way}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: 26,
  },
  words: { flex: 1, fontSize: 12 },
});
