import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, type View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

const COLLAPSED = Platform.select<ViewStyle>({
  // Only this keeps a keyboard's focus out, and the views inside stay mounted.
  android: { display: 'none' },
  // With `display`, iOS would destroy the views inside, and their gestures with them.
  default: { height: 0, overflow: 'hidden', pointerEvents: 'none' },
});

export interface GlidingViewProps {
  ref: Ref<View>;
  shift: number;
  /** Milliseconds that a new shift takes. */
  duration: number;
  /** It still takes up its place. */
  invisible: boolean;
  /** It takes up no place, and neither a finger nor a screen reader finds it. */
  collapsed: boolean;
  children: ReactNode;
}

export function GlidingView({
  ref,
  shift,
  duration,
  invisible,
  collapsed,
  children,
}: GlidingViewProps): ReactElement {
  return (
    <Animated.View
      ref={ref}
      collapsable={false}
      aria-hidden={collapsed}
      style={{
        opacity: invisible ? 0 : 1,
        transform: [{ translateY: shift }],
        transitionProperty: 'transform',
        transitionDuration: duration,
        ...(collapsed && COLLAPSED),
      }}>
      {children}
    </Animated.View>
  );
}
