import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import type { MapEngineProps } from './engineContract';

type Engine = ComponentType<MapEngineProps>;

/** Starting WebGL is slow, so it waits until the screen around the map is drawn. */
const START_DELAY_MS = 250;

/** Downloads maplibre-gl only once a map is on screen. */
export function MapEngine(props: MapEngineProps): ReactElement | null {
  const [Loaded, setLoaded] = useState<Engine>();
  const { onFail } = props;

  useEffect(() => {
    const timer = setTimeout(() => {
      import('./browser/BrowserMap.web').then(
        ({ BrowserMap }) => setLoaded(() => BrowserMap),
        onFail,
      );
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onFail]);

  return Loaded ? <Loaded {...props} /> : null;
}
