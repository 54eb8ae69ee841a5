import {
  useLayoutEffect,
  useRef,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { usePlannerTools } from '../plannerContext';
import type { BlockId } from './ListGeometry';

const MAKE_WAY_MS = 160;

interface BlockProps extends BlockId {
  children: ReactNode;
}

/** A part of the list that makes way for a dragged stop. */
export function Block({ zone, stopId, children }: BlockProps): ReactElement {
  const { list, drag } = usePlannerTools();
  const id = useMemo(() => ({ zone, stopId }), [zone, stopId]);
  const view = useRef<View>(null);
  useLayoutEffect(() => (view.current ? list.register(id, view.current) : undefined), [list, id]);
  const shift = useSyncExternalStore(drag.subscribe, () => drag.shiftOf(id));
  const lifted = useSyncExternalStore(
    drag.subscribe,
    () => stopId !== undefined && drag.carried()?.stopId === stopId,
  );
  const glides = !useReducedMotion() && shift !== null;
  return (
    <View ref={view} collapsable={false} style={lifted && styles.lifted}>
      <Animated.View
        style={{
          transform: [{ translateY: shift ?? 0 }],
          transitionProperty: 'transform',
          transitionDuration: glides ? MAKE_WAY_MS : 0,
        }}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0 },
});
