import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hasOwnDrawing, sceneOfCity, sceneOfPlace } from '@trip-planner/data/artwork';
import { SIGHTS } from '@trip-planner/data/artwork/sights';
import { load } from 'js-yaml';

const folder = path.join(__dirname, '../../../../data/cities');
const cities = readdirSync(folder).map(file => load(readFileSync(path.join(folder, file), 'utf8')));
const placesIn = city => city.attractions.map(({ id, kind }) => ({ id, kind, cityId: city.id }));
const places = cities.flatMap(placesIn);

test('every city is shown by a drawing of its own signature sight', () => {
  const wrong = cities.filter(city => {
    const signature = places.find(({ id }) => id === city.signatureId);
    return !hasOwnDrawing(signature.id) || sceneOfCity(city.id) !== sceneOfPlace(signature);
  });
  expect(wrong.map(city => city.id)).toEqual([]);
});

test('every drawn sight is in the catalogue', () => {
  expect(Object.keys(SIGHTS).filter(id => !places.some(place => place.id === id))).toEqual([]);
});

test('every place has a scene of a few well-formed paths', () => {
  const broken = places.filter(place => {
    const { strokes } = sceneOfPlace(place);
    return strokes.length > 10 || strokes.some(stroke => !/^M[\d MLQCZ.-]+$/.test(stroke.path));
  });
  expect(broken).toEqual([]);
});

test('places of one kind get different drawings and lights', () => {
  const scenes = places.filter(place => place.kind === 'market').map(sceneOfPlace);
  expect(new Set(scenes.map(scene => scene.sky + scene.strokes[4].path)).size).toBe(12);
});

test('a city that has no drawing still has a picture', () => {
  expect(sceneOfCity('atlantis').strokes.length).toBeGreaterThan(4);
});
