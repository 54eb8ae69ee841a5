import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Touchable } from '../../components/ui';
import { colors, radius, softSpring, space, textGrowth, TextGrowthContext } from '../../theme';

interface Grip {
  heading: ReactNode;
  label: string;
  onPress: () => void;
}

// The library remounts a handle whose component changes, so its content comes through context.
const GripContext = createContext<Grip | null>(null);

function Handle(): ReactElement {
  const grip = useContext(GripContext);
  return (
    <View>
      <Touchable
        aria-label={grip?.label}
        onPress={grip?.onPress}
        hitSlop={{ top: space.xl }}
        style={styles.grip}>
        <View style={styles.bar} />
      </Touchable>
      <TextGrowthContext value={textGrowth.bar}>{grip?.heading}</TextGrowthContext>
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

interface RestingSheetProps {
  /** The heights at which it rests, lowest first. */
  heights: number[];
  index: number;
  /** Told -1 once a `closable` sheet has been pulled away. */
  onIndexChange: (index: number) => void;
  closable?: boolean;
  toolbarHeight: number;
  /** The part that drags the sheet. The content below scrolls and drags by itself. */
  heading?: ReactNode;
  children: ReactNode;
}

/** A white sheet over the map. */
export function RestingSheet({
  heights,
  index,
  onIndexChange,
  closable,
  toolbarHeight,
  heading,
  children,
}: RestingSheetProps): ReactElement {
  const level = useSharedValue(index);
  // The library lays content out at full height. Ending it at the toolbar keeps its last row in reach.
  const clearance = useAnimatedStyle(() => {
    const at = Math.max(0, level.get());
    const below = heights[Math.floor(at)] ?? 0;
    const shown = below + ((heights[Math.ceil(at)] ?? below) - below) * (at % 1);
    return { paddingBottom: Math.max(...heights) - shown + toolbarHeight };
  });
  const grip = useMemo(
    () => ({
      heading,
      label: closable ? 'Put away' : 'Resize the sheet',
      onPress: () => onIndexChange(closable ? -1 : (index + 1) % heights.length),
    }),
    [heading, closable, onIndexChange, index, heights.length],
  );
  return (
    <GripContext value={grip}>
      <BottomSheet
        snapPoints={heights}
        index={index}
        animatedIndex={level}
        onChange={onIndexChange}
        animateOnMount={Boolean(closable)}
        animationConfigs={softSpring}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose={closable}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}>
        <Animated.View style={[styles.content, clearance]}>{children}</Animated.View>
      </BottomSheet>
    </GripContext>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  content: { flex: 1 },
  grip: { height: 24, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 40, height: 5, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
});
