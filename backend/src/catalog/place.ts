import type { Attraction } from '@trip-planner/rules';
import type { AttractionEntry } from './bundled/fileSchemas';

/** What is stored of an attraction. Its currency, photos and opening table are added on the way out. */
export type Place = AttractionEntry & Pick<Attraction, 'cityId' | 'sources'>;
