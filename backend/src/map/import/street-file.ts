import type { Point } from '@trip-planner/rules';
import type { Geometry } from 'geojson';

export type Bounds = [west: number, south: number, east: number, north: number];

/** Property names are in lower case. */
export type Tags = Record<string, unknown>;

export interface SourceShape {
  geometry: Geometry;
  tags: Tags;
  /** The vector tile layer that it came from. */
  layer?: string;
}

/** The same ground at one level of detail. */
export interface Level {
  zoom?: number;
  shapes: Iterable<SourceShape> | AsyncIterable<SourceShape>;
}

/** A file of streets, whatever its format. */
export interface StreetFile {
  middle: Point;
  attribution: string | undefined;
  /** Most detailed first. A level may also hold shapes from outside `area`. */
  levels(area: Bounds): Level[];
}
