/// <reference lib="dom" />
import type { KeyboardEvent, ReactElement, SyntheticEvent, TouchEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme';
import { beginTap, endTap, followTap, HELD_ATTRIBUTE } from './tapTracking.web';
import type { TouchableProps } from './Touchable';

const MARK = { touchable: '' };
const PRESS_KEYS = [' ', 'Enter'];

document.head.appendChild(document.createElement('style')).textContent =
  `[data-touchable] { cursor: pointer; touch-action: manipulation }
  [data-touchable]:is(:active, [${HELD_ATTRIBUTE}]):not([aria-disabled]) { opacity: ${PRESSED_OPACITY} }`;

/**
 * Presses as the finger lifts, as a phone does. `Pressable` renders three times and waits for the
 * browser's imitation of a mouse, which together take a third of an edit's time.
 */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const press = (event: SyntheticEvent): void => {
    // Prevented already where a button inside this one took it.
    if (!disabled && !event.isDefaultPrevented()) {
      event.preventDefault();
      onPress?.();
    }
  };
  const browserOnly = {
    dataSet: MARK,
    onTouchStart: beginTap,
    onTouchMove: followTap,
    onTouchCancel: endTap,
    onTouchEnd: (event: TouchEvent) => endTap() && event.cancelable && press(event),
    onClick: press,
    // A real button turns these keys into a click by itself.
    onKeyDown: (event: KeyboardEvent) =>
      role !== 'button' && PRESS_KEYS.includes(event.key) && press(event),
  };
  return (
    <View
      {...rest}
      {...(browserOnly as object)}
      role={role}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY, cursor: 'auto' },
});
