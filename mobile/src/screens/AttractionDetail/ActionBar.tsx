import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/ui';
import { colors, space } from '../../theme';

interface ActionBarProps {
  caption?: string;
  children: ReactNode;
}

/** Keeps the plan's buttons under the thumb while the page scrolls. */
export function ActionBar({ caption, children }: ActionBarProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {caption ? (
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export const barButton = { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm } as const;

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
