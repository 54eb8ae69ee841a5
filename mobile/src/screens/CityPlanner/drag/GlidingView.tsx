import type { ReactElement, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

export interface GlidingViewProps extends ViewProps {
  ref: Ref<View>;
  shift: number;
  /** Milliseconds that a new shift takes. */
  duration: number;
}

export function GlidingView({ shift, duration, style, ...rest }: GlidingViewProps): ReactElement {
  return (
    <Animated.View
      {...rest}
      collapsable={false}
      style={[
        style,
        {
          transform: [{ translateY: shift }],
          transitionProperty: 'transform',
          transitionDuration: duration,
        },
      ]}
    />
  );
}
