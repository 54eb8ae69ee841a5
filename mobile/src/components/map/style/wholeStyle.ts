import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { baseStyle } from './baseStyle';
import { NO_SHAPES, OVERLAY_IDS, OVERLAY_LAYERS } from './overlayLayers';

/** The base style with every overlay on it, still empty. A phone adds them as components. */
export function wholeStyle(assets: string): StyleSpecification {
  const style = baseStyle(assets);
  for (const source of OVERLAY_IDS) {
    style.sources[source] = { type: 'geojson', data: NO_SHAPES };
    style.layers.push(...OVERLAY_LAYERS[source].map(layer => ({ ...layer, source })));
  }
  return style;
}
