import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlidingViewProps } from './GlidingView';

/** A browser runs transitions by itself, and paints faster where a row at rest has no transform. */
export function GlidingView({ shift, duration, style, ...rest }: GlidingViewProps): ReactElement {
  const gliding = {
    transform: shift === 0 ? undefined : `translateY(${shift}px)`,
    transitionProperty: 'transform',
    transitionDuration: `${duration}ms`,
  };
  return <View {...rest} style={[style, (shift !== 0 || duration > 0) && gliding]} />;
}
