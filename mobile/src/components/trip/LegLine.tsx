import { formatDistance, formatDuration, type RouteStep } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, Text } from '../ui';

const NOTICEABLE_GAP_MINUTES = 20;

interface LegLineProps {
  step: RouteStep;
  first: boolean;
}

/** What happens between the stop before and this one: the estimated way there, and any free time. */
export function LegLine({ step: { leg, start, arrival }, first }: LegLineProps): ReactElement {
  const gap = start - arrival;
  const words = [
    leg && `About ${formatDuration(leg.minutes)} ${leg.mode}${first ? ' from your hotel' : ''}`,
    leg && formatDistance(leg.meters),
    gap >= NOTICEABLE_GAP_MINUTES && `${formatDuration(gap)} free`,
  ].filter(Boolean);
  if (words.length === 0) {
    return <View style={styles.gap} />;
  }
  return (
    <View style={styles.leg}>
      <Icon
        name={leg ? (`${leg.mode === 'walk' ? 'walk' : 'bus'}-outline` as const) : 'cafe-outline'}
        size={15}
        color="muted"
      />
      <Text variant="caption" style={styles.words}>
        {words.join(' · ')}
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
