import { distanceMeters, walkMinutes } from '@trip-planner/rules';
import fc from 'fast-check';
import { fitPoints, fromLngLat, reveal, toScreen, type Camera } from './camera';
import { scaleOf } from './scale';
import { routeShapes, walkingRings } from './shapes';

const frame = { width: 390, height: 844, top: 90, bottom: 420, left: 40 };
const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: degrees(35, 55), lon: degrees(-10, 30) });
const rome = { lat: 41.9, lon: 12.48 };

function isInFreePart(place: typeof rome, camera: Camera) {
  const { x, y } = toScreen(place, camera, frame);
  return x > frame.left && x < frame.width && y > frame.top && y < frame.height - frame.bottom;
}

it('fits any stops into the part that the header and the sheet leave free', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1, maxLength: 9 }), points => {
      const camera = fitPoints(points, frame, 15);
      return camera.zoom <= 15 && points.every(each => isInFreePart(each, camera));
    }),
    { seed: 5 },
  );
});

it('reveals a hidden pin without zooming, and stays put for one in view', () => {
  const camera = fitPoints([rome], frame, 14);
  expect(reveal(rome, camera, frame)).toBe(camera);
  fc.assert(
    fc.property(point, hidden => {
      const moved = reveal(hidden, camera, frame);
      return moved.zoom === 14 && isInFreePart(hidden, moved);
    }),
    { seed: 5 },
  );
});

it('goes from Tokyo to San Francisco across the Pacific', () => {
  const cities = [
    { lat: 35.7, lon: 139.7 },
    { lat: 37.8, lon: -122.4 },
  ];
  expect(fitPoints(cities, { ...frame, left: 0 }, 6).center.lon).toBeCloseTo(188.65);
  expect(routeShapes([cities]).features[0]?.geometry).toMatchObject({
    coordinates: [
      [139.7, 35.7],
      [237.6, 37.8],
    ],
  });
  expect(fromLngLat([237.6, 37.8]).lon).toBeCloseTo(-122.4);
});

it('draws a scale bar as long as the distance that it names', () => {
  const camera = { center: rome, zoom: 14 };
  const east = { ...rome, lon: rome.lon + 0.01 };
  const pixels = toScreen(east, camera, frame).x - frame.width / 2;
  const { label, width } = scaleOf(camera);
  expect(label).toBe('200 m');
  expect((width / pixels) * distanceMeters(rome, east)).toBeCloseTo(200, 0);
  expect(scaleOf({ center: rome, zoom: 5 }).label).toBe('100 km');
});

it('puts each ring where the timeline’s walk takes that long, in every direction', () => {
  const center = { lat: 55.95, lon: -3.19 };
  const { rings, ringNames } = walkingRings(center);
  const found = rings!.features.map(({ geometry }, at) => {
    const outline = (geometry as GeoJSON.Polygon).coordinates.flat().map(fromLngLat);
    const minutes = outline.map(corner => walkMinutes(distanceMeters(center, corner)));
    return [ringNames!.features[at]?.properties?.name, ...new Set(minutes)];
  });
  expect(found).toEqual([
    ['5 min walk', 5],
    ['10 min walk', 10],
    ['20 min walk', 20],
  ]);
});
