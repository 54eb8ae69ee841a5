import type { Hotel, Point } from '@trip-planner/rules';
import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Pin } from './pin';
import { glowAround, walkingRings } from './shapes';
import { StillMap, type Scene } from './StillMap';
import { useSameList } from './useSameList';

const CLOSEST_ZOOM = 14;
/** Keeping farther hotels in view would shrink the stops to a speck. */
const HOTELS_IN_VIEW = 4;

interface HotelMapProps {
  /** In the order of the list, whose numbers the pins carry. */
  hotels: readonly Hotel[];
  stops: readonly Point[];
  /** Where distances are measured from. */
  anchor: Point;
  style?: StyleProp<ViewStyle>;
}

export function HotelMap({ hotels, stops, anchor, style }: HotelMapProps): ReactElement {
  const ranked = useSameList(hotels);
  const planned = useSameList(stops);
  const scene = useMemo(
    (): Scene => ({
      label: 'Map of the hotels among your stops',
      pins: [
        ...ranked.map((hotel, at): Pin => ({
          id: hotel.id,
          kind: 'stop',
          point: hotel,
          label: hotel.name,
          text: String(at + 1),
        })),
        ...planned.map((point, at): Pin => ({ id: String(at), kind: 'dot', point, label: '' })),
      ],
      overlays: { glow: glowAround(planned), rings: walkingRings(anchor).rings },
      shown: [anchor, ...ranked.slice(0, HOTELS_IN_VIEW)],
      closestZoom: CLOSEST_ZOOM,
    }),
    [ranked, planned, anchor],
  );
  return <StillMap scene={scene} style={style} />;
}
