import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, ToneContext } from '../../theme';
import { Text } from './Text';

export type Emphasis = 'body' | 'accent' | 'warning' | 'danger';

const FILLS_ON_LIGHT: Record<Emphasis, string> = {
  body: colors.fill,
  accent: colors.accentFill,
  warning: colors.warningFill,
  danger: colors.dangerFill,
};

export function useEmphasisFill(emphasis: Emphasis): string {
  return useContext(ToneContext) === 'light' ? FILLS_ON_LIGHT[emphasis] : colors.raised;
}

interface BadgeProps {
  label: string;
  color?: Emphasis;
}

export function Badge({ label, color = 'accent' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: useEmphasisFill(color) }]}>
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
  },
  label: { fontWeight: '700' },
});
