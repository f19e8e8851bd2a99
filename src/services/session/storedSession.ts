import type { User } from '@wardtally/domain';
import type { LocalDatabase } from '../storage/LocalDatabase';

export interface StoredSession {
  user: User;
  lastActiveAt: string;
}

export async function readStoredSession(
  database: LocalDatabase,
): Promise<StoredSession | undefined> {
  const [row] = await database.selectRows<{
    user: string;
    lastActiveAt: string;
  }>('select user, lastActiveAt from session');
  return row && { user: JSON.parse(row.user), lastActiveAt: row.lastActiveAt };
}

/** Also sets lastActiveAt to the current time. */
export function writeStoredSession(
  database: LocalDatabase,
  user: User,
): Promise<void> {
  return database.runStatement(
    'insert or replace into session (id, user, lastActiveAt) values (1, ?, ?)',
    [JSON.stringify(user), new Date().toISOString()],
  );
}

/** Deletes the session and its cached lists, but not the outbox. */
export function clearStoredSession(database: LocalDatabase): Promise<void> {
  return database.runTransaction([
    { sql: 'delete from session' },
    { sql: 'delete from query_cache' },
  ]);
}
