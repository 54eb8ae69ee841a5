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
  const pressByFinger = (event: TouchEvent): void => {
    if (endTap() && event.cancelable) {
      // The click that is skipped would have taken the focus from a text field.
      (document.activeElement as HTMLElement | null)?.blur();
      press(event);
    }
  };
  // A gesture holds the pointer, so its click arrives even where a swipe has shut out touches.
  const pressByClick = (event: SyntheticEvent): void => {
    if (getComputedStyle(event.currentTarget).pointerEvents !== 'none') {
      press(event);
    }
  };
  // A real button turns these keys into a click by itself.
  const pressByKey = (event: KeyboardEvent): void => {
    if (role !== 'button' && PRESS_KEYS.includes(event.key)) {
      if (!event.repeat) {
        press(event);
      }
      event.preventDefault();
    }
  };
  const browserOnly: object = {
    dataSet: MARK,
    onTouchStart: beginTap,
    onTouchMove: followTap,
    onTouchCancel: endTap,
    onTouchEnd: pressByFinger,
    onClick: pressByClick,
    onKeyDown: pressByKey,
  };
  return (
    <View
      {...rest}
      {...browserOnly}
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
