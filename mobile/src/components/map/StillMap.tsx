import type { Point } from '@trip-planner/rules';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fitPoints, type Size } from './camera';
import { MapEngine } from './MapEngine';
import { MapFootnotes } from './MapFootnotes';
import { MapFrame } from './MapFrame';
import { spreadPins, type Pin } from './pin';
import { pinNames } from './shapes';
import type { Overlays } from './style/overlayLayers';

/** Room for the scale bar and the credit. */
const INSETS = { top: 0, bottom: 20, left: 0 };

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

interface SceneViewProps extends Size {
  scene: Scene;
  onFail: () => void;
}

function SceneView({ scene, width, height, onFail }: SceneViewProps): ReactElement {
  const view = useMemo(() => {
    const camera = fitPoints(scene.shown, { width, height, ...INSETS }, scene.closestZoom);
    const pins = spreadPins(scene.pins, camera.zoom);
    return { camera, pins, overlays: { ...scene.overlays, pinNames: pinNames(pins) } };
  }, [height, scene, width]);
  return (
    <>
      <View style={styles.untouchable} aria-hidden>
        <MapEngine {...view} animated={false} onFail={onFail} />
      </View>
      <MapFootnotes camera={view.camera} attribution={scene.attribution} />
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
    <MapFrame accessible role="img" aria-label={scene.label} style={style}>
      {({ width, height }, onFail) => (
        <SceneView scene={scene} width={width} height={height} onFail={onFail} />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  untouchable: { flex: 1, pointerEvents: 'none' },
});
