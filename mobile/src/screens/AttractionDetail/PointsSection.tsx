import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section, Text, type IconName } from '../../components/ui';
import { space } from '../../theme';

interface PointsSectionProps {
  label: string;
  icon: IconName;
  points: readonly string[];
}

export function PointsSection({ label, icon, points }: PointsSectionProps): ReactElement | null {
  return points.length === 0 ? null : (
    <Section label={label} icon={icon}>
      {points.map(point => (
        <View key={point} style={styles.point}>
          <Text aria-hidden color="ink">
            •
          </Text>
          <Text color="ink" style={styles.words}>
            {point}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: space.lg, paddingLeft: space.xs + space.xxs },
  words: { flex: 1 },
});
