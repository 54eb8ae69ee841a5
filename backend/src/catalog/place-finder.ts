import { foldText } from '@trip-planner/rules';
import type { Place } from './place';

const FILLER_WORDS = new Set(['the', 'of', 'and', 'de', 'di', 'del', 'la', 'le']);

/** The same for "The Museum of St Mark" and "Saint Mark museum". */
export function nameKey(name: string): string {
  const words = foldText(name)
    .replace(/\bsaint\b/g, 'st')
    .split(' ');
  return (
    words
      .filter(word => !FILLER_WORDS.has(word))
      .sort()
      .join(' ') || name
  );
}

/** Looks places up by their ids in public data, and by any of their names. */
export class PlaceFinder {
  private readonly idsByKey = new Map<string, Set<string>>();
  private readonly places = new Map<string, Place>();

  constructor(places: readonly Place[]) {
    places.forEach(place => this.put(place));
  }

  /** Adds a place, or replaces it. A replaced one is still found by what it was called before. */
  put(place: Place): void {
    this.places.set(place.id, place);
    const nameInId = place.id.replace(`${place.cityId}-`, '');
    const names = [nameInId, place.name, place.localName, ...(place.aliases ?? [])];
    for (const key of [place.osmRef, place.wikidata, ...names.map(name => name && nameKey(name))]) {
      if (key) {
        this.idsByKey.set(key, (this.idsByKey.get(key) ?? new Set<string>()).add(place.id));
      }
    }
  }

  byId(id: string | undefined): Place | undefined {
    return this.places.get(id ?? '');
  }

  /** `ref` is an OpenStreetMap ref or a Wikidata id. */
  byRef(ref: string | null | undefined): Place[] {
    return this.withKey(ref ?? '');
  }

  byNames(names: readonly string[]): Place[] {
    return [...new Set(names.flatMap(name => this.withKey(nameKey(name))))];
  }

  private withKey(key: string): Place[] {
    return [...(this.idsByKey.get(key) ?? [])].flatMap(id => this.places.get(id) ?? []);
  }
}
