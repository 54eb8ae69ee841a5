/// <reference lib="dom" />
import type { ReactElement, Ref } from 'react';
import type { GlidingViewProps } from './GlidingView';

/** A browser runs transitions by itself, at less cost a row than Reanimated's wrapper. */
export function GlidingView({
  ref,
  shift,
  duration,
  invisible,
  children,
}: GlidingViewProps): ReactElement {
  const style = {
    opacity: invisible ? 0 : 1,
    transform: `translateY(${shift}px)`,
    transition: `transform ${duration}ms`,
  };
  return (
    <div ref={ref as Ref<HTMLDivElement>} style={style}>
      {children}
    </div>
  );
}
