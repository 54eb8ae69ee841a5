import type { Catalog, Itinerary } from '@trip-planner/rules';
import type { Queries } from '../../database/database';
import { indexPrefixes, wordsOfItinerary } from './search-words';

/** Makes Explore agree with an itinerary, in the transaction that changed it. */
export async function syncListing(
  tx: Queries,
  itinerary: Itinerary,
  catalog: Catalog,
  now: string,
): Promise<void> {
  const { id: itineraryId, kind } = itinerary;
  if (itinerary.visibility !== 'public') {
    await tx.deleteFrom('listings').where('itineraryId', '=', itineraryId).execute();
    return;
  }
  const wordList = wordsOfItinerary(itinerary, catalog);
  const words = ` ${wordList.join(' ')}`;
  const changed = await tx
    .insertInto('listings')
    .values({ itineraryId, kind, listedAt: now, words })
    .onConflict(conflict =>
      conflict.column('itineraryId').doUpdateSet({ words }).where('listings.words', '!=', words),
    )
    .returning('listedAt')
    .executeTakeFirst();
  if (changed && kind === 'user') {
    const prefixes = [...new Set(wordList.flatMap(indexPrefixes))];
    await tx.deleteFrom('listingPrefixes').where('itineraryId', '=', itineraryId).execute();
    await tx
      .insertInto('listingPrefixes')
      .values(prefixes.map(prefix => ({ prefix, listedAt: changed.listedAt, itineraryId })))
      .execute();
  }
}
