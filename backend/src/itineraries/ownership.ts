import type { ItineraryKind, User } from '@trip-planner/rules';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { ApiError } from '../common/api-error';
import type { Queries, Tables } from '../database/database';
import type { ItineraryRow } from './itineraries.tables';

/** Who is acting, and on which trips: their own (`user`), or as an editor the ready-made ones. */
export interface Author {
  user: User;
  kind: ItineraryKind;
}

export function ownerIdOf({ user, kind }: Author): string | null {
  return kind === 'user' ? user.id : null;
}

export function ownedBy(
  author: Author,
): (where: ExpressionBuilder<Tables, 'itineraries'>) => Expression<SqlBool> {
  const ownerId = ownerIdOf(author);
  return where => where('ownerId', ownerId ? '=' : 'is', ownerId);
}

/** The same for a trip that is missing and one that is private, so that neither gives itself away. */
export function notAvailable(): ApiError {
  return ApiError.notFound('Itinerary not available');
}

export function refusalToStranger(found?: Pick<ItineraryRow, 'visibility'>): ApiError {
  return found?.visibility === 'public'
    ? ApiError.forbidden('This itinerary is not yours to change. Copy it to your trips first.')
    : notAvailable();
}

/** Throws the 403 or 404 unless the itinerary is the author's. */
export async function requireOwnership(db: Queries, author: Author, id: string): Promise<void> {
  const found = await db
    .selectFrom('itineraries')
    .select(['ownerId', 'visibility'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (found?.ownerId !== ownerIdOf(author)) {
    throw refusalToStranger(found);
  }
}
