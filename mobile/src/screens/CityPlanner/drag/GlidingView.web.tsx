/// <reference lib="dom" />
import type { ReactElement, Ref } from 'react';
import type { GlidingViewProps } from './GlidingView';

// Unlike `display: none`, this keeps what the browser has styled and laid out.
const COLLAPSED = { height: 0, overflow: 'clip', visibility: 'hidden' } as const;

/** A browser runs transitions by itself, at less cost a row than Reanimated's wrapper. */
export function GlidingView({
  ref,
  shift,
  duration,
  invisible,
  collapsed,
  children,
}: GlidingViewProps): ReactElement {
  const style = {
    opacity: invisible ? 0 : 1,
    transform: `translateY(${shift}px)`,
    transition: `transform ${duration}ms`,
    ...(collapsed && COLLAPSED),
  };
  return (
    <div ref={ref as Ref<HTMLDivElement>} style={style}>
      {children}
    </div>
  );
}
