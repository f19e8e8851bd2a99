import { sql } from 'kysely';
import type { Queryable } from './database';
import { prepareQuery } from './prepared-query';

const lockIds = prepareQuery<{ ids: string[] }>(
  (_database, bind) => sql`
    select pg_advisory_xact_lock(hashtextextended(id, 0))
    from unnest(${bind('ids')}::text[]) as id
  `,
);

/**
 * Serializes writes per user until the transaction ends. Locks are taken in
 * sorted order, so that concurrent callers cannot deadlock.
 */
export async function lockUsers(
  transaction: Queryable,
  userIds: readonly string[],
): Promise<void> {
  await lockIds(transaction, { ids: userIds.toSorted() });
}
