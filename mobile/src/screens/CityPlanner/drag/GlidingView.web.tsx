import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlidingViewProps } from './GlidingView';

/** A browser runs transitions by itself, at less cost a row than Reanimated's wrapper. */
export function GlidingView({ shift, duration, style, ...rest }: GlidingViewProps): ReactElement {
  const gliding = {
    transform: `translateY(${shift}px)`,
    transitionProperty: 'transform',
    transitionDuration: `${duration}ms`,
  };
  return <View {...rest} style={[style, gliding]} />;
}
