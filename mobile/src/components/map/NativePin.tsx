import { Marker } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { toLngLat } from './camera';
import { samePin, stackOrder, type Pin } from './pin';
import { PinDisc } from './PinDisc';

interface NativePinProps {
  pin: Pin;
  onPress?: (pin: Pin) => void;
}

const ACTIVATE = [{ name: 'activate' }];

/** The map itself finds which pin a finger hit. A screen reader's tap comes to the view. */
export const NativePin = memo(
  function NativePin({ pin, onPress }: NativePinProps): ReactElement {
    return (
      <Marker
        lngLat={toLngLat(pin.point)}
        style={{ zIndex: stackOrder(pin) }}
        onPress={event => {
          // The press would otherwise bubble to the map, as one on empty ground.
          event.stopPropagation();
          onPress?.(pin);
        }}>
        <View
          accessible={onPress !== undefined}
          role="button"
          aria-label={pin.label}
          aria-selected={pin.selected}
          accessibilityActions={ACTIVATE}
          onAccessibilityAction={() => onPress?.(pin)}>
          <PinDisc pin={pin} />
        </View>
      </Marker>
    );
  },
  (a, b) => a.onPress === b.onPress && samePin(a.pin, b.pin),
);
