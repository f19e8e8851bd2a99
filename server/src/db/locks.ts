import { sql } from 'kysely';
import type { Queryable } from './database';

/**
 * Serializes writes per user until the transaction ends. Locks are taken in
 * sorted order, so that concurrent callers cannot deadlock.
 */
export async function lockUsers(
  transaction: Queryable,
  userIds: readonly string[],
): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(id, 0))
    from unnest(${userIds.toSorted()}::text[]) as id
  `.execute(transaction);
}
