import { getSessionIdleCutoff, type SignedInDevice } from '@wardtally/domain';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { SessionUser } from './sessions.queries';

const DEVICE_COLUMNS = [
  'id',
  'deviceName',
  'createdAt',
  'lastActiveAt',
] as const;

function selectIsCurrent(
  user: SessionUser,
): AliasedRawBuilder<boolean, 'isCurrent'> {
  return sql<boolean>`id = ${user.sessionId}`.as('isCurrent');
}

/** The current device first, then the most recently active. */
export function listSignedInDevices(
  database: Queryable,
  user: SessionUser,
  now: Date,
): Promise<SignedInDevice[]> {
  return database
    .selectFrom('sessions')
    .select([...DEVICE_COLUMNS, selectIsCurrent(user)])
    .where('userId', '=', user.id)
    .where('lastActiveAt', '>', getSessionIdleCutoff(now).toISOString())
    .orderBy('isCurrent', 'desc')
    .orderBy('lastActiveAt', 'desc')
    .execute();
}

export function deleteSignedInDevice(
  database: Queryable,
  user: SessionUser,
  sessionId: string,
): Promise<SignedInDevice | undefined> {
  return database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '=', sessionId)
    .returning([...DEVICE_COLUMNS, selectIsCurrent(user)])
    .executeTakeFirst();
}
