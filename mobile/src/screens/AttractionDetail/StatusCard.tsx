import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useEmphasisFill, type Emphasis, type IconName } from '../../components/ui';
import { radius, space } from '../../theme';

interface StatusCardProps {
  icon: IconName;
  color: Emphasis;
  headline: string;
  detail: string | null;
  children?: ReactNode;
}

/** The answer to "is it open when I am there?". */
export function StatusCard({
  icon,
  color,
  headline,
  detail,
  children,
}: StatusCardProps): ReactElement {
  return (
    <View testID="place-status" style={[styles.card, { backgroundColor: useEmphasisFill(color) }]}>
      <View style={styles.row}>
        <Icon name={icon} size={26} color={color} />
        <View style={styles.words}>
          <Text variant="strong">{headline}</Text>
          {detail ? (
            <Text variant="caption" color={color === 'warning' ? color : 'body'}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
