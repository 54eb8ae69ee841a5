import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, usePalette } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  selected?: boolean;
}

export function Card({ selected, style, children, ...rest }: CardProps): ReactElement {
  const palette = usePalette();
  const look = [
    styles.card,
    { backgroundColor: palette.card, borderColor: selected ? palette.ink : colors.transparent },
    style,
  ];
  return rest.onPress ? (
    <Touchable {...rest} style={look}>
      {children}
    </Touchable>
  ) : (
    <View testID={rest.testID} style={look}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg - 2, borderWidth: 2, borderRadius: radius.card },
});
