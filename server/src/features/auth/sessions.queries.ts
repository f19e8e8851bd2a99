import type { Role } from '@wardtally/domain';
import { matchAnyId } from '../../db/columns';
import type { Database, Queryable } from '../../db/database';
import { prepareQuery } from '../../db/prepared-query';

export interface SessionUser {
  id: string;
  role: Role;
  fullName: string;
  programId: string;
  programTimeZone: string;
  homeDepartmentId: string;
  sessionId: string;
  lastActiveAt: string;
}

export interface RefreshTokenSession {
  sessionId: string;
  tokenHash: string;
  parentHash: string | null;
  userId: string;
  directoryId: string;
  directoryCheckedAt: string;
  lastActiveAt: string;
}

export const listSessionUsers = prepareQuery<
  { sessionIds: readonly string[] },
  SessionUser
>((database, bind) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('programs', 'programs.id', 'users.programId')
    .select([
      'users.id',
      'users.role',
      'users.fullName',
      'users.programId',
      'programs.timeZone as programTimeZone',
      'users.homeDepartmentId',
      'sessions.id as sessionId',
      'sessions.lastActiveAt',
    ])
    .where(matchAnyId('sessions.id', bind('sessionIds')))
    .where('users.deactivatedAt', 'is', null),
);

export function findSessionByTokenHash(
  database: Queryable,
  tokenHash: string,
): Promise<RefreshTokenSession | undefined> {
  return database
    .selectFrom('refresh_tokens')
    .innerJoin('sessions', 'sessions.id', 'refresh_tokens.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'refresh_tokens.sessionId',
      'refresh_tokens.hash as tokenHash',
      'refresh_tokens.parentHash',
      'sessions.userId',
      'users.directoryId',
      'sessions.directoryCheckedAt',
      'sessions.lastActiveAt',
    ])
    .where('refresh_tokens.hash', '=', tokenHash)
    .executeTakeFirst();
}

export async function insertSession(
  database: Database,
  userId: string,
  tokenHash: string,
  now: Date,
  deviceName?: string,
): Promise<string> {
  const timestamp = now.toISOString();
  return database.runTransaction(async transaction => {
    const { id: sessionId } = await transaction
      .insertInto('sessions')
      .values({
        userId,
        deviceName,
        createdAt: timestamp,
        lastActiveAt: timestamp,
        directoryCheckedAt: timestamp,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('refresh_tokens')
      .values({ hash: tokenHash, sessionId, createdAt: timestamp })
      .execute();
    await updateLastActiveAt(transaction, sessionId, now);
    return sessionId;
  });
}

/**
 * Stores `nextTokenHash` as a successor of the presented token. A token is
 * valid if it is the session's last used token (its response may have been
 * lost) or a direct successor of that one. Resolves to false for any other.
 */
export function rotateRefreshToken(
  database: Database,
  { sessionId, tokenHash, parentHash }: RefreshTokenSession,
  nextTokenHash: string,
  now: Date,
): Promise<boolean> {
  return database.runTransaction(async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('sessions')
      .set({ lastUsedTokenHash: tokenHash })
      .where('id', '=', sessionId)
      .where(eb =>
        eb.or([
          eb('lastUsedTokenHash', '=', tokenHash),
          eb('lastUsedTokenHash', 'is not distinct from', parentHash),
        ]),
      )
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) {
      return false;
    }
    await transaction
      .insertInto('refresh_tokens')
      .values({
        hash: nextTokenHash,
        sessionId,
        parentHash: tokenHash,
        createdAt: now.toISOString(),
      })
      .execute();
    return true;
  });
}

/** Updates both the session and its user. */
export async function updateLastActiveAt(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  const lastActiveAt = now.toISOString();
  await database
    .with('session', query =>
      query
        .updateTable('sessions')
        .set({ lastActiveAt })
        .where('id', '=', sessionId)
        .returning('userId'),
    )
    .updateTable('users')
    .from('session')
    .set({ lastActiveAt })
    .whereRef('users.id', '=', 'session.userId')
    .execute();
}

export async function updateDirectoryCheckedAt(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ directoryCheckedAt: now.toISOString() })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}
