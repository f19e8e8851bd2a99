import { ApiError } from '@wardtally/domain';
import { sql, type RawBuilder } from 'kysely';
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
export function buildResponseInsert(
  userId: string,
  { key, requestHash }: IdempotentRequest,
  response: object,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    insert into idempotency_keys ("userId", key, "requestHash", response, "createdAt")
    values (${userId}, ${key}, ${requestHash}, ${JSON.stringify(response)}, ${now.toISOString()})
  `;
}
