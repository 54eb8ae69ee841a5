import type { Attraction } from '@trip-planner/rules';
import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { frameOf, type PictureFrame } from '../../components/place/pictureOrigin';
import { PlacePicture } from '../../components/place/PlacePicture';
import { radius } from '../../theme';

const GROWTH = { duration: 300, easing: Easing.out(Easing.cubic) };

interface GrowingPictureProps {
  attraction: Attraction;
  from: PictureFrame;
  to: RefObject<View | null>;
  onGrown: () => void;
}

/** Carries the tapped thumbnail to its place at the top of the page. */
export function GrowingPicture({
  attraction,
  from,
  to,
  onGrown,
}: GrowingPictureProps): ReactElement {
  const stage = useRef<View>(null);
  const frame = useSharedValue({ ...from, corner: Number(radius.control) });

  function grow(): void {
    const target = frameOf(to.current);
    const screen = frameOf(stage.current);
    if (!target || !screen) {
      onGrown();
      return;
    }
    const end = { ...target, x: target.x - screen.x, y: target.y - screen.y, corner: radius.sheet };
    frame.value = withTiming(end, GROWTH, () => scheduleOnRN(onGrown));
  }

  const growing = useAnimatedStyle(() => {
    const { x, y, width, height, corner } = frame.value;
    return {
      width,
      height,
      borderRadius: corner,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <View ref={stage} onLayout={grow} style={[StyleSheet.absoluteFill, styles.stage]}>
      <Animated.View testID="growing-picture" style={[styles.frame, growing]}>
        <PlacePicture attraction={attraction} style={styles.picture} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { pointerEvents: 'none' },
  frame: { overflow: 'hidden' },
  picture: { flex: 1 },
});
