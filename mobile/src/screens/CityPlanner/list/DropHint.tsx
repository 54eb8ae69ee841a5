import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { colors, radius, space } from '../../../theme';

interface DropHintProps {
  message: string;
}

/** Holds the place of stops in a list that has none. */
export function DropHint({ message }: DropHintProps): ReactElement {
  return (
    <View style={styles.hint}>
      <Text variant="caption" style={styles.words}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: 68,
    justifyContent: 'center',
    marginTop: space.sm,
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
  },
  words: { textAlign: 'center' },
});
