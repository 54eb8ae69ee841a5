import type { Point } from '@trip-planner/rules';
import { memo, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStreets } from '../../../api/map';
import { centreOn, toScreen, type Frame } from '../../../components/map/camera';
import type { MapGestures } from '../../../components/map/engineContract';
import { MapEngine } from '../../../components/map/MapEngine';
import { samePin, spreadPins, type Pin } from '../../../components/map/pin';
import { pinNames } from '../../../components/map/pinNames';
import { useSameList } from '../../../components/map/useSameList';
import { MapControls } from './MapControls';
import { useLocate } from './useLocate';
import { isCovered, usePlannerCamera } from './usePlannerCamera';
import { usePlannerScene, type PlannerView } from './usePlannerScene';

const LOCATED_ZOOM = 13.5;

export interface PlannerMapEvents {
  onPressStop(stopId: string): void;
  onPressAttraction(attractionId: string): void;
  onLongPress(point: Point): void;
  onPressCity(stayId: string): void;
  onPressEmpty(): void;
}

interface LiveMapProps {
  frame: Frame;
  view: PlannerView;
  events: { readonly current: PlannerMapEvents };
  onFail: () => void;
}

export const LiveMap = memo(function LiveMap({
  view,
  events,
  onFail,
  frame,
}: LiveMapProps): ReactElement {
  const streets = useStreets(view.city.id);
  const { subject, route, leadingPins, clusters, overlays } = usePlannerScene(view, streets);
  const camera = usePlannerCamera(subject, frame);
  const { moveTo, noteMoved } = camera;

  // Handlers read this when they run, so that pins are not drawn again for a new handler.
  const latest = useRef({ frame, clusters, view });
  useLayoutEffect(() => {
    latest.current = { frame, clusters, view };
  });
  const you = useLocate(view.city, point =>
    moveTo(centreOn(point, LOCATED_ZOOM, latest.current.frame)),
  );

  const gestures = useMemo((): MapGestures => {
    function onPressPin(pin: Pin): void {
      switch (pin.kind) {
        case 'cluster': {
          const zoom = latest.current.clusters.openingZoom(pin);
          return moveTo(centreOn(pin.point, zoom, latest.current.frame));
        }
        case 'stop':
        case 'otherDay':
          return events.current.onPressStop(pin.id);
        case 'place':
          return events.current.onPressAttraction(pin.id);
        case 'city':
          return events.current.onPressCity(pin.id);
        default:
          return moveTo(centreOn(pin.point, LOCATED_ZOOM + 1, latest.current.frame));
      }
    }
    return {
      onPressPin,
      onMoved: noteMoved,
      onPressEmpty: () => events.current.onPressEmpty(),
      onLongPress: point => {
        if (!latest.current.view.wholeTrip) {
          events.current.onLongPress(point);
        }
      },
    };
  }, [events, moveTo, noteMoved]);

  const others = clusters
    .visible(camera.view, frame)
    .filter(pin => pin.id !== leadingPins[0]?.id)
    // Under the header a pin could be taken for one of its buttons.
    .filter(pin => toScreen(pin.point, camera.view, frame).y > frame.top);
  const spread = spreadPins([...leadingPins, ...others], camera.view.zoom);
  const pins = useSameList(you.pin ? [...spread, you.pin] : spread, samePin);
  const names = useMemo(
    () => pinNames(pins, route, camera.view, frame),
    [camera.view, frame, pins, route],
  );
  const fitLabel = view.wholeTrip ? 'Show the whole trip' : 'Show the whole day';

  return (
    <>
      <MapEngine
        camera={camera.target}
        animated={!useReducedMotion()}
        overlays={{ ...overlays, pinNames: names }}
        pins={pins}
        gestures={gestures}
        onFail={onFail}
      />
      {!isCovered(frame) && (
        <MapControls
          frame={frame}
          camera={camera.view}
          attribution={streets?.attribution}
          locating={you.busy}
          onLocate={you.locate}
          fit={camera.chosen ? { label: fitLabel, onPress: camera.fitAgain } : undefined}
        />
      )}
    </>
  );
});
