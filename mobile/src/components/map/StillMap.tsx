import type { Point } from '@trip-planner/rules';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fitPoints, type Frame } from './camera';
import { MapEngine } from './MapEngine';
import { MapFootnotes } from './MapFootnotes';
import { MapFrame } from './MapFrame';
import { spreadPins, type Pin } from './pin';
import { pinNames } from './pinNames';
import type { Overlays } from './style/overlayLayers';

/** Room for the scale bar and the credit. */
const INSETS = { top: 0, bottom: 20, left: 0 };
const MARGIN = { x: 40, y: 22 };
const THUMBNAIL_WIDTH = 260;

export interface Scene {
  /** What a screen reader says for the whole picture. */
  label: string;
  pins: readonly Pin[];
  overlays: Overlays;
  /** The points to keep in view. There is at least one. */
  shown: readonly Point[];
  closestZoom: number;
  attribution?: string;
}

interface SceneViewProps {
  frame: Frame;
  scene: Scene;
  onFail: () => void;
}

function SceneView({ scene, frame, onFail }: SceneViewProps): ReactElement {
  const view = useMemo(() => {
    const camera = fitPoints(scene.shown, frame, scene.closestZoom, MARGIN);

    const pins = spreadPins(scene.pins, camera.zoom);
    const names = pinNames(pins, scene.overlays.route ? pins : [], camera, frame);
    return { camera, pins, overlays: { ...scene.overlays, pinNames: names } };
  }, [frame, scene]);
  return (
    <>
      <View style={styles.untouchable} aria-hidden>
        <MapEngine {...view} animated={false} onFail={onFail} />
      </View>
      <MapFootnotes
        camera={view.camera}
        attribution={scene.attribution}
        brief={frame.width < THUMBNAIL_WIDTH}
      />
    </>
  );
}

interface StillMapProps {
  scene: Scene;
  style?: StyleProp<ViewStyle>;
}

/** A map as a picture: touches pass through it, so the screen around it scrolls. */
export function StillMap({ scene, style }: StillMapProps): ReactElement {
  return (
    <MapFrame accessible role="img" aria-label={scene.label} insets={INSETS} style={style}>
      {(frame, onFail) => <SceneView scene={scene} frame={frame} onFail={onFail} />}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: 'none' },
});
