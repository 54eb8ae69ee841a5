import type { PlaceKind } from '@trip-planner/rules';
import type { Sketch } from '../drawing';
import { BUILDINGS } from './buildings';
import { CULTURE } from './culture';
import { OUTDOORS } from './outdoors';
import { REGIONAL_BY_CITY } from './regional';
import { STREET_LIFE } from './streetLife';
import { WORSHIP } from './worship';

const KINDS: Record<PlaceKind, Sketch[]> = {
  ...BUILDINGS,
  ...CULTURE,
  ...OUTDOORS,
  ...STREET_LIFE,
  ...WORSHIP,
};

export function sketchesOfKind(kind: PlaceKind, cityId: string): Sketch[] {
  return REGIONAL_BY_CITY[cityId]?.[kind] ?? KINDS[kind];
}
