import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type View, type ViewProps } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme';

export interface TouchableProps extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
}

/** A button of any shape that dims while it is pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      // Without the event, which a handler with an optional argument would take for its own.
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
