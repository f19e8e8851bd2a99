import { ApiError } from '@wardtally/domain';
import type { Queryable } from '../db/database';
import type { IdempotentRequest } from './request-context';

export async function findStoredResponse(
  transaction: Queryable,
  userId: string,
  { key, requestHash }: IdempotentRequest,
): Promise<unknown> {
  const stored = await transaction
    .selectFrom('idempotency_keys')
    .select(['requestHash', 'response'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (stored && stored.requestHash !== requestHash) {
    throw new ApiError(
      422,
      'idempotency_key_reused',
      'This Idempotency-Key was already used for a different request.',
    );
  }
  return stored?.response;
}

/** Keys never expire: a late repeat must not recreate a deleted record. */
export async function storeResponse(
  transaction: Queryable,
  userId: string,
  request: IdempotentRequest,
  response: object,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('idempotency_keys')
    .values({
      userId,
      ...request,
      response: JSON.stringify(response),
      createdAt: now.toISOString(),
    })
    .execute();
}
