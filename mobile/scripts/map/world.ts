import { readFileSync } from 'node:fs';
import { cityMapping } from 'city-timezones';
import type { Feature, GeoJSON, MultiPolygon, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** South of this lies only Antarctica, whose outline circles the pole and cannot be flattened. */
const SOUTHERN_LIMIT = -60;
const LABEL_PRECISION_DEGREES = 0.2;
const SMALLEST_TOWN = 30_000;

const atlas: Atlas = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
);

/** The atlas is drawn on a sphere, so a line may jump from 180° to -180°. This carries it on. */
function unwrap(line: Position[]): [number, number][] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lon = 0, lat = 0]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
}

const countries = feature(atlas, atlas.objects.countries).features.map(country => {
  const shape = country.geometry as Polygon | MultiPolygon;
  const polygons = (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)
    .filter(([outline]) => outline?.some(([, lat = 0]) => lat > SOUTHERN_LIMIT))
    .map(rings => rings.map(unwrap));
  return { name: country.properties.name, polygons };
});

function label(name: string, coordinates: Position, size: number): Feature {
  return { type: 'Feature', properties: { name, size }, geometry: { type: 'Point', coordinates } };
}

/** At the point furthest from any border. That distance, in degrees, stands for its size. */
function countryLabel({ name, polygons }: (typeof countries)[number]): Feature[] {
  const [widest] = polygons
    .map(rings => polylabel(rings, LABEL_PRECISION_DEGREES))
    .sort((a, b) => b.distance - a.distance);
  return widest ? [label(name, [...widest], Number(widest.distance.toFixed(1)))] : [];
}

export function landLayers(): Record<string, GeoJSON> {
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  return {
    land: { type: 'MultiPolygon', coordinates: countries.flatMap(country => country.polygons) },
    borders: { type: 'MultiLineString', coordinates: borders.coordinates.map(unwrap) },
  };
}

export function nameLayers(): Record<string, GeoJSON> {
  const towns = cityMapping
    .filter(town => town.pop >= SMALLEST_TOWN)
    .map(town => label(town.city, [town.lng, town.lat], Math.round(town.pop)));
  return {
    countries: { type: 'FeatureCollection', features: countries.flatMap(countryLabel) },
    towns: { type: 'FeatureCollection', features: towns },
  };
}
