import type { Queryable } from '../../db/database';

/** Replaces the user's previous passcode. */
export async function upsertPasscode(
  database: Queryable,
  userId: string,
  hash: string,
  expiresAt: Date,
): Promise<void> {
  const values = { hash, expiresAt: expiresAt.toISOString(), attemptCount: 0 };
  await database
    .insertInto('passcodes')
    .values({ userId, ...values })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
    .execute();
}

/** Resolves to the new attempt count, or undefined if no passcode is valid. */
export async function incrementAttemptCount(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<number | undefined> {
  const passcode = await database
    .updateTable('passcodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .returning('attemptCount')
    .executeTakeFirst();
  return passcode?.attemptCount;
}

/** Resolves to true for at most one of several concurrent callers. */
export async function deleteMatchingPasscode(
  database: Queryable,
  userId: string,
  hash: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passcodes')
    .where('userId', '=', userId)
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}
