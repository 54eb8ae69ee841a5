import type { Point } from '@trip-planner/rules';
import type { Camera } from './camera';
import type { Pin } from './pin';
import type { Overlays } from './style/overlayLayers';

export const CAMERA_MOVE_MS = 350;
export const POSITION_WAIT_MS = 10_000;

export interface MapGestures {
  onPressPin(pin: Pin): void;
  onPressEmpty(): void;
  onLongPress(point: Point): void;
  /** The traveller panned or zoomed, and the map has come to rest. */
  onMoved(camera: Camera): void;
}

/** What the phone's MapLibre view and its browser twin both take. */
export interface MapEngineProps {
  /** The map moves here whenever this is a new object. */
  camera: Camera;
  animated: boolean;
  overlays: Overlays;
  pins: readonly Pin[];
  /** Without these the map is a still picture. */
  gestures?: MapGestures;
  onFail(): void;
}
