/// <reference lib="dom" />
import type { KeyboardEvent, ReactElement, SyntheticEvent, TouchEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../../theme';
import type { TouchableProps } from './Touchable';

const MARK = { touchable: '' };
const TAP_SLOP = 10;
const PRESS_KEYS = [' ', 'Enter'];

document.head.appendChild(document.createElement('style')).textContent =
  `[data-touchable] { cursor: pointer; touch-action: manipulation }
  [data-touchable]:active:not([aria-disabled]) { opacity: ${PRESSED_OPACITY} }`;

/** Where the finger came down, for as long as its touch may still be a tap. */
let landing: { x: number; y: number } | null = null;

function noteLanding({ touches, cancelable }: TouchEvent): void {
  // A touch that only stops a scroll cannot be cancelled, and must press nothing.
  const finger = cancelable && touches.length === 1 ? touches[0] : undefined;
  landing = finger ? { x: finger.clientX, y: finger.clientY } : null;
}

function noteMove({ touches }: TouchEvent): void {
  const { clientX = NaN, clientY = NaN } = touches[0] ?? {};
  if (landing && Math.hypot(clientX - landing.x, clientY - landing.y) > TAP_SLOP) {
    landing = null;
  }
}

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
    onTouchStart: noteLanding,
    onTouchMove: noteMove,
    onTouchEnd: (event: TouchEvent) => landing && event.cancelable && press(event),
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
