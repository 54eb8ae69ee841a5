import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import Animated from 'react-native-reanimated';

// With `display: 'none'`, iOS would destroy the views inside, and their gestures with them.
const COLLAPSED = { height: 0, overflow: 'hidden', pointerEvents: 'none' } as const;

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
