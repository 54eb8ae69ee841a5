/// <reference lib="dom" />
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

// The margin shows rows that have moved past the edge to make way for a drag.
const STYLE = { containIntrinsicBlockSize: 'auto none', overflowClipMargin: '400px' };
// Safari lacks the margin, and would cut those rows off.
const MAY_SKIP = CSS.supports('overflow-clip-margin', STYLE.overflowClipMargin);

interface SkippableViewProps {
  testID: string;
  children: ReactNode;
}

/**
 * Hit tests and paint pass over it while it is out of view. It then keeps its last height, so after
 * each change it is laid out once more: drags and scrolls rely on the true heights.
 */
export function SkippableView({ testID, children }: SkippableViewProps): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  const skipped = useRef(true);
  const { width } = useWindowDimensions();

  useLayoutEffect(() => {
    box.current?.addEventListener('contentvisibilityautostatechange', event => {
      skipped.current = (event as ContentVisibilityAutoStateChangeEvent).skipped;
    });
  }, []);

  useLayoutEffect(() => {
    const element = box.current;
    if (!MAY_SKIP || !element || (!skipped.current && element.style.contentVisibility === 'auto')) {
      return undefined;
    }
    element.style.contentVisibility = 'visible';
    let frame = 0;
    // Under another screen it has no box, and the observer waits until it has.
    const observer = new ResizeObserver(() => {
      if (element.offsetHeight > 0) {
        observer.disconnect();
        frame = requestAnimationFrame(() => (element.style.contentVisibility = 'auto'));
      }
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      cancelAnimationFrame(frame);
    };
  }, [children, width]);

  return (
    <div ref={box} data-testid={testID} style={STYLE}>
      {children}
    </div>
  );
}
