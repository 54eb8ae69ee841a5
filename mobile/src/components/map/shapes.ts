import polyline from '@mapbox/polyline';
import {
  legBetween,
  walkReachMeters,
  type City,
  type Point,
  type StreetPack,
} from '@trip-planner/rules';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';
import { metersPerPixel, nearestLongitude, project, toLngLat, unproject } from './camera';
import type { Overlays } from './style/overlayLayers';

const RING_MINUTES = [5, 10, 20];
const RING_CORNERS = 72;

function shape(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function mark(point: Point, properties?: GeoJsonProperties): Feature {
  return shape({ type: 'Point', coordinates: toLngLat(point) }, properties);
}

export function collect(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** Straight legs along each route, each marked as a walk or a ride. */
export function routeShapes(routes: readonly (readonly Point[])[]): FeatureCollection {
  return collect(
    routes.flatMap(points =>
      points.flatMap((from, at) => {
        const to = points[at + 1];
        if (!to) {
          return [];
        }
        const coordinates = [toLngLat(from), [nearestLongitude(to.lon, from.lon), to.lat]];
        return [shape({ type: 'LineString', coordinates }, { kind: legBetween(from, to).mode })];
      }),
    ),
  );
}

/** How far a walk from `center` reaches, by the same estimate as the day's times. */
export function walkingRings(center: Point): Overlays {
  const { x, y } = project(center, 0);
  const rings = RING_MINUTES.map(minutes => {
    const radius = walkReachMeters(minutes) / metersPerPixel({ center, zoom: 0 });
    const outline = Array.from({ length: RING_CORNERS + 1 }, (_, corner) => {
      const angle = ((corner % RING_CORNERS) * 2 * Math.PI) / RING_CORNERS;
      const pixel = { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
      return toLngLat(unproject(pixel, 0));
    });
    const ends = [y - radius, y + radius].map(edge => toLngLat(unproject({ x, y: edge }, 0)));
    return {
      ring: shape({ type: 'Polygon', coordinates: [outline] }),
      name: shape({ type: 'MultiPoint', coordinates: ends }, { name: `${minutes} min walk` }),
    };
  });
  return {
    rings: collect(rings.map(({ ring }) => ring)),
    ringNames: collect(rings.map(({ name }) => name)),
  };
}

const unpacked = new WeakMap<StreetPack, Overlays>();

function unpackStreets(pack: StreetPack): Overlays {
  const decode = (path: string): Position[] => polyline.toGeoJSON(path).coordinates;
  const lines = pack.lines.map(({ paths, ...properties }) =>
    shape({ type: 'MultiLineString', coordinates: paths.map(decode) }, properties),
  );
  const areas = pack.areas.flatMap(({ polygons, kind }) =>
    polygons.map(rings => shape({ type: 'Polygon', coordinates: rings.map(decode) }, { kind })),
  );
  return {
    streets: collect([...areas, ...lines]),
    streetNames: collect(lines.filter(line => line.properties?.name)),
  };
}

export function glowAround(sights: readonly Point[]): FeatureCollection {
  return collect(sights.map(sight => mark(sight)));
}

/** A city's districts, with its streets if there is a pack, or else a glow where its sights are. */
export function cityBackdrop(
  city: City,
  sights: readonly Point[],
  streets: StreetPack | null | undefined,
): Overlays {
  const districts = collect(city.districts.map(place => mark(place, { name: place.name })));
  if (!streets) {
    return { districts, glow: glowAround(sights) };
  }
  const overlays = unpacked.get(streets) ?? unpackStreets(streets);
  unpacked.set(streets, overlays);
  return { districts, ...overlays };
}
