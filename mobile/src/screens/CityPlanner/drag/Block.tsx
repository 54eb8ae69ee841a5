import {
  useLayoutEffect,
  useRef,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { usePlannerTools } from '../plannerContext';
import { GlidingView } from './GlidingView';
import type { BlockId } from './ListGeometry';

const MAKE_WAY_MS = 160;

interface BlockProps extends BlockId {
  /** Built, but not yet or no longer part of the list. */
  waiting?: boolean;
  children: ReactNode;
}

/** A part of the list that makes way for a dragged stop. */
export function Block({ zone, stopId, waiting = false, children }: BlockProps): ReactElement {
  const { list, drag } = usePlannerTools();
  const id = useMemo(() => ({ zone, stopId }), [zone, stopId]);
  const view = useRef<View>(null);
  useLayoutEffect(
    () => (view.current && !waiting ? list.register(id, view.current) : undefined),
    [list, id, waiting],
  );
  const shift = useSyncExternalStore(drag.subscribe, () => drag.shiftOf(id));
  const moved = typeof shift === 'number';
  const glides = !useReducedMotion() && moved;
  return (
    <GlidingView
      ref={view}
      shift={moved ? shift : 0}
      duration={glides ? MAKE_WAY_MS : 0}
      invisible={shift === 'lifted'}
      collapsed={waiting}>
      {children}
    </GlidingView>
  );
}
