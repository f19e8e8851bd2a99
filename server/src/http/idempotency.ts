import { ApiError } from '@wardtally/domain';
import type { Insertable } from 'kysely';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';
import type { Tables } from '../db/tables';
import type { IdempotentRequest } from './request-context';

const selectKey = prepareQuery<
  { userId: string; key: string },
  { requestHash: string; response: unknown }
>((database, bind) =>
  database
    .selectFrom('idempotency_keys')
    .select(['requestHash', 'response'])
    .where('userId', '=', bind('userId'))
    .where('key', '=', bind('key')),
);

const insertKey = prepareQuery<Insertable<Tables['idempotency_keys']>>(
  (database, bind) =>
    database.insertInto('idempotency_keys').values({
      userId: bind('userId'),
      key: bind('key'),
      requestHash: bind('requestHash'),
      response: bind('response'),
      createdAt: bind('createdAt'),
    }),
);

export async function findStoredResponse(
  transaction: Queryable,
  userId: string,
  { key, requestHash }: IdempotentRequest,
): Promise<unknown> {
  const stored = (await selectKey(transaction, { userId, key })).at(0);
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
  await insertKey(transaction, {
    ...request,
    userId,
    response: JSON.stringify(response),
    createdAt: now.toISOString(),
  });
}
