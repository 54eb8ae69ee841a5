import type { Attraction } from '@trip-planner/rules';
import type { AttractionEntry } from './bundled/file-schemas';

/** What is stored of an attraction. Its currency, photos and opening table are added on the way out. */
export type Place = AttractionEntry & Pick<Attraction, 'cityId' | 'sources'>;

/** The fields that imports have set. Null clears one. */
export type PlacePatch = { [Field in keyof Place]?: Place[Field] | null };

export function applyPatch(place: Place | undefined, patch: PlacePatch): Place {
  const fields = Object.entries({ ...place, ...patch }).filter(([, value]) => value != null);
  return Object.fromEntries(fields) as Place;
}

/** The bundled places with their patches, then the places that imports added. */
export function applyPatches(
  bundled: readonly Place[],
  patches: ReadonlyMap<string, PlacePatch>,
): Place[] {
  const places = new Map(bundled.map(place => [place.id, place]));
  for (const [id, patch] of patches) {
    // Without a city it patches a place that the bundled data has dropped.
    if (places.has(id) || patch.cityId) {
      places.set(id, applyPatch(places.get(id), patch));
    }
  }
  return [...places.values()];
}
