import { Component, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapColors, space, ToneContext } from '../../theme';
import { Icon, Text } from '../ui';
import type { Frame, Size } from './camera';

export type MapInsets = Pick<Frame, 'top' | 'bottom' | 'left'>;

const NO_INSETS: MapInsets = { top: 0, bottom: 0, left: 0 };

interface FailureGuardProps {
  fallback: ReactNode;
  children: (onFail: () => void) => ReactNode;
}

/** A map that throws, or says that it cannot start, must not take its screen down with it. */
class FailureGuard extends Component<FailureGuardProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  private readonly fail = (): void => this.setState({ failed: true });

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children(this.fail);
  }
}

interface MapFrameProps extends Omit<ViewProps, 'children'> {
  insets?: MapInsets;
  children: (frame: Frame, onFail: () => void) => ReactNode;
}

/** The ground of every map. It gives the map its size, and stands in if the map cannot start. */
export function MapFrame({
  insets = NO_INSETS,
  children,
  style,
  ...rest
}: MapFrameProps): ReactElement {
  const [size, setSize] = useState<Size>();
  const { top, bottom, left } = insets;
  const frame = useMemo(() => size && { ...size, top, bottom, left }, [bottom, left, size, top]);
  const fallback = (
    <View style={[styles.failure, insets]}>
      <Icon name="map-outline" color="muted" />
      <Text variant="caption">The map can’t be shown right now.</Text>
    </View>
  );
  return (
    <View
      {...rest}
      style={[styles.ground, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another measures nothing, and should keep its view for the way back.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}>
      <ToneContext value="dark">
        <FailureGuard fallback={fallback}>
          {onFail => frame && children(frame, onFail)}
        </FailureGuard>
      </ToneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: mapColors.land, overflow: 'hidden' },
  failure: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
