import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import { ApiError } from '../common/api-error';
import type { Queries, Tables } from '../database/database';

const MAX_KEY_LENGTH = 200;

/** The optional `Idempotency-Key` header. */
export const SaveKey = createParamDecorator((_data, context): string | undefined => {
  const key = context.switchToHttp().getRequest<Request>().get('Idempotency-Key');
  if (key && key.length > MAX_KEY_LENGTH) {
    throw ApiError.malformed(`Idempotency-Key: Use at most ${MAX_KEY_LENGTH} characters.`);
  }
  return key || undefined;
});

/**
 * Writes the receipt, or returns the version that the same save produced before. It comes first in
 * the save's transaction: a repeat that races it waits here, and a refusal takes it back.
 */
export async function claimReceipt(
  tx: Queries,
  receipt: Tables['saveReceipts'],
): Promise<number | undefined> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('saveReceipts')
    .values(receipt)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) {
    return undefined;
  }
  const earlier = await tx
    .selectFrom('saveReceipts')
    .select(['itineraryId', 'version'])
    .where('userId', '=', receipt.userId)
    .where('key', '=', receipt.key)
    .executeTakeFirstOrThrow();
  if (earlier.itineraryId !== receipt.itineraryId) {
    throw ApiError.breaksRule('This Idempotency-Key was used for another itinerary.');
  }
  return earlier.version;
}
