import type { Sketch } from '../drawing';
import { ALIKE } from './alike';
import { AMERICAS_AND_AFRICA } from './americasAndAfrica';
import { ASIA_PACIFIC } from './asiaPacific';
import { CENTRAL_EUROPE } from './centralEurope';
import { EASTERN_MEDITERRANEAN } from './easternMediterranean';
import { IBERIA } from './iberia';
import { ITALY } from './italy';
import { WESTERN_EUROPE } from './westernEurope';

/** By attraction id. Each city's signature sight comes before its others. */
export const SIGHTS: Record<string, Sketch | undefined> = {
  ...AMERICAS_AND_AFRICA,
  ...ASIA_PACIFIC,
  ...CENTRAL_EUROPE,
  ...EASTERN_MEDITERRANEAN,
  ...IBERIA,
  ...ITALY,
  ...WESTERN_EUROPE,
  ...ALIKE,
};
