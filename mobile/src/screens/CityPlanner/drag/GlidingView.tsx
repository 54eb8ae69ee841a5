import type { ReactElement, ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import Animated from 'react-native-reanimated';

export interface GlidingViewProps {
  ref: Ref<View>;
  shift: number;
  /** Milliseconds that a new shift takes. */
  duration: number;
  /** It still takes up its place. */
  invisible: boolean;
  children: ReactNode;
}

export function GlidingView({
  ref,
  shift,
  duration,
  invisible,
  children,
}: GlidingViewProps): ReactElement {
  return (
    <Animated.View
      ref={ref}
      collapsable={false}
      style={{
        opacity: invisible ? 0 : 1,
        transform: [{ translateY: shift }],
        transitionProperty: 'transform',
        transitionDuration: duration,
      }}>
      {children}
    </Animated.View>
  );
}
