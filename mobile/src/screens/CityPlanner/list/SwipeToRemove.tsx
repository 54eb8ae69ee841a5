import {
  startTransition,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui';
import { colors, radius, softSpring, space } from '../../../theme';

const REMOVE_AT = 110;

interface SwipeToRemoveProps {
  /** Must stay the same between renders. */
  onRemove: () => void;
  children: ReactNode;
}

function Swipeable({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // A removed row is kept for Undo, and comes back in its place.
  useEffect(() => (swiping ? () => offset.set(0) : undefined), [swiping, offset]);
  const gesture = useMemo(() => {
    const rest = (): void => startTransition(() => setSwiping(false));
    const remove = (): void => {
      onRemove();
      rest();
    };
    return Gesture.Pan()
      .activeOffsetX(-16)
      .failOffsetY([-12, 12])
      .onStart(() => scheduleOnRN(setSwiping, true))
      .onUpdate(event => offset.set(Math.min(0, event.translationX)))
      .onEnd((event, finished) => {
        if (finished && event.translationX < -REMOVE_AT) {
          scheduleOnRN(remove);
        } else {
          offset.set(withSpring(0, softSpring, landed => landed && scheduleOnRN(rest)));
        }
      });
  }, [offset, onRemove]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="swipe" collapsable={false}>
        {swiping && (
          <View style={styles.under}>
            <Icon name="trash-outline" color="inverse" />
          </View>
        )}
        <Animated.View style={[sliding, swiping && styles.untouchable]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

export function SwipeToRemove({ onRemove, children }: Partial<SwipeToRemoveProps>): ReactNode {
  return onRemove ? <Swipeable onRemove={onRemove}>{children}</Swipeable> : children;
}

const styles = StyleSheet.create({
  under: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  // A swipe that springs back must not end as a tap on the card.
  untouchable: { pointerEvents: 'none' },
});
