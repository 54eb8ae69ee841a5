import polyline from '@mapbox/polyline';
import type { AreaKind, StreetPack } from '@trip-planner/rules';
import type { Position } from 'geojson';
import { areaKindOf, lineKindOf } from './classify';
import { plainText } from './plain-text';
import type { Bounds, SourceShape } from './street-file';

export type PackShapes = Pick<StreetPack, 'lines' | 'areas'>;

const MAX_NAME_LENGTH = 80;

function encode(path: Position[]): string {
  return polyline.fromGeoJSON({ type: 'LineString', coordinates: path });
}

/** Gathers the streets, water and parks of one area, and counts the bytes that they come to. */
export class PackBuilder {
  bytes = 0;
  private readonly lines = new Map<string, PackShapes['lines'][number]>();
  private readonly areas = new Map<AreaKind, PackShapes['areas'][number]>();

  constructor(private readonly area: Bounds) {}

  add(shape: SourceShape): void {
    const { geometry } = shape;
    switch (geometry.type) {
      case 'LineString':
        return this.addPaths(shape, [geometry.coordinates]);
      case 'MultiLineString':
        return this.addPaths(shape, geometry.coordinates);
      case 'Polygon':
        return this.addPolygons(shape, [geometry.coordinates]);
      case 'MultiPolygon':
        return this.addPolygons(shape, geometry.coordinates);
    }
  }

  shapes(): PackShapes {
    return { lines: [...this.lines.values()], areas: [...this.areas.values()] };
  }

  private addPaths(shape: SourceShape, paths: Position[][]): void {
    const kind = lineKindOf(shape);
    const kept = kind ? paths.filter(path => path.length > 1 && this.touches(path)) : [];
    if (!kind || kept.length === 0) {
      return;
    }
    const name = plainText(shape.tags.name, MAX_NAME_LENGTH);
    const key = `${kind}/${name ?? ''}`;
    const street = this.lines.get(key) ?? this.counted({ kind, name, paths: [] });
    this.lines.set(key, street);
    kept.forEach(path => street.paths.push(this.counted(encode(path))));
  }

  private addPolygons(shape: SourceShape, polygons: Position[][][]): void {
    const kind = areaKindOf(shape);
    const kept = kind ? polygons.filter(([outline]) => outline && this.touches(outline)) : [];
    if (!kind || kept.length === 0) {
      return;
    }
    const area = this.areas.get(kind) ?? this.counted({ kind, polygons: [] });
    this.areas.set(kind, area);
    kept.forEach(rings => area.polygons.push(this.counted(rings.map(encode))));
  }

  private touches(path: Position[]): boolean {
    const [west, south, east, north] = this.area;
    return path.some(
      ([lon = 0, lat = 0]) => lon >= west && lon <= east && lat >= south && lat <= north,
    );
  }

  private counted<Part>(part: Part): Part {
    this.bytes += Buffer.byteLength(JSON.stringify(part)) + ','.length;
    return part;
  }
}
