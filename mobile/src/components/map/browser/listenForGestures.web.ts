import type { Map as GlMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { fromLngLat } from '../camera';
import type { MapGestures } from '../engineContract';

const LONG_PRESS_MS = 500;
const STILL_PIXELS = 8;

/** maplibre-gl has no long press of its own, so a touch or a button held still makes one. */
export function listenForGestures(map: GlMap, gestures: () => MapGestures | undefined): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pressedAt: MapTouchEvent['point'] | undefined;
  let held = false;
  let movedByHand = false;

  const onGround = (event: MapMouseEvent | MapTouchEvent): boolean =>
    event.originalEvent.target === map.getCanvas();
  const release = (): void => clearTimeout(timer);
  const longPress = (event: MapMouseEvent | MapTouchEvent): void => {
    release();
    if (!held && onGround(event)) {
      held = true;
      gestures()?.onLongPress(fromLngLat(event.lngLat.toArray()));
    }
  };
  const press = (event: MapMouseEvent | MapTouchEvent): void => {
    release();
    if (!('points' in event) || event.points.length === 1) {
      pressedAt = event.point;
      timer = setTimeout(() => longPress(event), LONG_PRESS_MS);
    }
  };

  // Once for each finger or click, unlike `mousedown`, which browsers also send after a touch.
  map.getCanvasContainer().addEventListener('pointerdown', () => (held = false));
  map.on('mousedown', press);
  map.on('touchstart', press);
  map.on('contextmenu', longPress);
  for (const ending of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const) {
    map.on(ending, release);
  }
  // `dragstart` waits for a frame, which on a slow phone may come after the timer.
  map.on('touchmove', ({ point }) => {
    if (pressedAt && point.dist(pressedAt) > STILL_PIXELS) {
      release();
    }
  });
  map.on('touchend', ({ originalEvent }) => {
    // The lifted finger would otherwise click on whatever its long press has opened.
    if (held && originalEvent.cancelable) {
      originalEvent.preventDefault();
    }
  });
  map.on('click', event => {
    if (!held && onGround(event)) {
      gestures()?.onPressEmpty();
    }
  });
  map.on('move', event => {
    movedByHand = event.originalEvent !== undefined;
  });
  map.on('moveend', () => {
    if (movedByHand) {
      movedByHand = false;
      gestures()?.onMoved({ center: fromLngLat(map.getCenter().toArray()), zoom: map.getZoom() });
    }
  });
}
