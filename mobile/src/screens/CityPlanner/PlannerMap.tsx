import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MapFrame, type MapInsets } from '../../components/map/MapFrame';
import { LiveMap, type PlannerMapEvents } from './map/LiveMap';
import { useAfterPaint } from './map/useAfterPaint';
import type { PlannerView } from './map/usePlannerScene';

interface PlannerMapProps extends PlannerView, PlannerMapEvents {
  /** What the header and the sheet cover. */
  insets: MapInsets;
}

/** Fills its parent. It follows an edit once the list has shown it, so it never holds one up. */
export function PlannerMap(props: PlannerMapProps): ReactElement {
  const { city, catalog, days, dayIndex, wholeTrip, selectedId, insets } = props;
  const { top, bottom, left } = insets;
  const shown = useAfterPaint(
    useMemo(
      () => ({
        view: { city, catalog, days, dayIndex, wholeTrip, selectedId },
        insets: { top, bottom, left },
      }),
      [bottom, catalog, city, dayIndex, days, left, selectedId, top, wholeTrip],
    ),
  );
  const events = useRef<PlannerMapEvents>(props);
  useLayoutEffect(() => {
    events.current = props;
  });

  return (
    <MapFrame insets={shown.insets} style={StyleSheet.absoluteFill} testID="planner-map">
      {(frame, onFail) => (
        <LiveMap frame={frame} view={shown.view} events={events} onFail={onFail} />
      )}
    </MapFrame>
  );
}
