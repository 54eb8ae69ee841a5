import type { Catalog, ItinerarySummary } from '@trip-planner/rules';
import { millisecondsInDay } from 'date-fns/constants';
import type { Queries } from '../../database/database';

export const TRENDING_WINDOW_MS = 30 * millisecondsInDay;

/** Does nothing unless the source is a published ready-made trip. */
export async function countCopy(
  tx: Queries,
  itineraryId: string,
  userId: string,
  copiedAt: string,
): Promise<void> {
  const source = await tx
    .selectFrom('listings')
    .select('kind')
    .where('itineraryId', '=', itineraryId)
    .executeTakeFirst();
  if (source?.kind !== 'curated') {
    return;
  }
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('recentCopies')
    .values({ itineraryId, userId, copiedAt })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) {
    await tx
      .updateTable('listings')
      .set(column => ({ recentCopies: column('recentCopies', '+', 1) }))
      .where('itineraryId', '=', itineraryId)
      .execute();
  }
}

export async function forgetCopiesBefore(db: Queries, instant: string): Promise<void> {
  await db.deleteFrom('recentCopies').where('copiedAt', '<', instant).execute();
  await db
    .updateTable('listings')
    .set(({ selectFrom }) => ({
      recentCopies: selectFrom('recentCopies')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('recentCopies.itineraryId', '=', 'listings.itineraryId'),
    }))
    .where('kind', '=', 'curated')
    .execute();
}

export interface Contender {
  summary: ItinerarySummary;
  recentCopies: number;
  listedAt: string;
}

/** Most copied first, then the newest, then the trip whose cities have the most to see. */
export function rankByTrend(
  contenders: readonly Contender[],
  catalog: Catalog,
): ItinerarySummary[] {
  const sightsPerCity = ({ cityIds }: ItinerarySummary): number =>
    cityIds.reduce((sum, id) => sum + catalog.attractionsIn(id).length, 0) / cityIds.length;
  return contenders
    .toSorted(
      (a, b) =>
        b.recentCopies - a.recentCopies ||
        Date.parse(b.listedAt) - Date.parse(a.listedAt) ||
        sightsPerCity(b.summary) - sightsPerCity(a.summary) ||
        (a.summary.id < b.summary.id ? -1 : 1),
    )
    .map(({ summary }) => summary);
}
