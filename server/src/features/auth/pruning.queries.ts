import { getSessionIdleCutoff, HOUR_MS } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

// Much longer than a challenge is valid, because instances' clocks can differ.
const USED_CHALLENGE_RETENTION_MS = HOUR_MS;

export async function deleteExpiredPasscodes(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('passcodes')
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}

export async function deleteExpiredChallenges(
  database: Queryable,
  now: Date,
): Promise<void> {
  const cutoff = new Date(now.getTime() - USED_CHALLENGE_RETENTION_MS);
  await database
    .deleteFrom('used_passkey_challenges')
    .where('usedAt', '<=', cutoff.toISOString())
    .execute();
}

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('lastActiveAt', '<=', getSessionIdleCutoff(now).toISOString())
    .execute();
}

/**
 * A superseded token is kept so that its reuse ends the session. After the
 * idle limit, a device that still held it would have signed itself out.
 */
export async function deleteSupersededRefreshTokens(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('refresh_tokens as token')
    .using('sessions')
    .whereRef('sessions.id', '=', 'token.sessionId')
    .where('token.createdAt', '<=', getSessionIdleCutoff(now).toISOString())
    .whereRef('token.hash', '!=', 'lastUsedTokenHash')
    .whereRef('token.parentHash', 'is distinct from', 'lastUsedTokenHash')
    .execute();
}
