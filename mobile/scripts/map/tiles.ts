import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { GeoJSON } from 'geojson';
import { TILESETS } from '../../src/components/map/style/assets';
import { writeAsset } from './output';
import { landLayers, nameLayers } from './world';

type Tileset = (typeof TILESETS)[keyof typeof TILESETS];

const EXTENT = 4096;

/** Tiles are loose and uncompressed, and open sea gets an empty one: that is what phones read. */
function writeTileset({ path, maxZoom }: Tileset, layers: Record<string, GeoJSON>): void {
  const indexes = Object.entries(layers).map(
    ([name, shapes]) => [name, new GeoJSONVT(shapes, { maxZoom, extent: EXTENT })] as const,
  );
  for (let z = 0; z <= maxZoom; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const tile = indexes.map(([name, index]) => [
          name,
          index.getTile(z, x, y) ?? { features: [] },
        ]);
        const encoded = fromGeojsonVt(Object.fromEntries(tile), { version: 2, extent: EXTENT });
        writeAsset(path, encoded, { z, x, y });
      }
    }
  }
}

export function writeTiles(): void {
  writeTileset(TILESETS.land, landLayers());
  writeTileset(TILESETS.names, nameLayers());
}
