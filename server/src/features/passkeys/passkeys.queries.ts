import type { Passkey } from '@wardtally/domain';
import type { Insertable } from 'kysely';
import type { Queryable } from '../../db/database';
import type { PasskeysTables } from './passkeys.tables';

const PASSKEY_COLUMNS = [
  'id',
  'deviceName',
  'createdAt',
  'lastUsedAt',
] as const;

export interface StoredCredential {
  credentialId: string;
  publicKey: Buffer;
  signatureCount: number;
  /** The directory id of the owner. */
  directoryId: string;
}

export function listPasskeys(
  database: Queryable,
  userId: string,
): Promise<Passkey[]> {
  return database
    .selectFrom('passkeys')
    .select(PASSKEY_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}

export async function listCredentialIds(
  database: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('passkeys')
    .select('credentialId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => row.credentialId);
}

export function findCredential(
  database: Queryable,
  credentialId: string,
): Promise<StoredCredential | undefined> {
  return database
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .select(['credentialId', 'publicKey', 'signatureCount', 'directoryId'])
    .where('credentialId', '=', credentialId)
    .executeTakeFirst();
}

/** Resolves to undefined if any user already has this credentialId. */
export function insertPasskey(
  database: Queryable,
  passkey: Insertable<PasskeysTables['passkeys']>,
): Promise<Passkey | undefined> {
  return database
    .insertInto('passkeys')
    .values(passkey)
    .onConflict(conflict => conflict.column('credentialId').doNothing())
    .returning(PASSKEY_COLUMNS)
    .executeTakeFirst();
}

export async function updatePasskeyUsage(
  database: Queryable,
  credentialId: string,
  signatureCount: number,
  now: Date,
): Promise<void> {
  await database
    .updateTable('passkeys')
    .set({ signatureCount, lastUsedAt: now.toISOString() })
    .where('credentialId', '=', credentialId)
    .execute();
}

export function deletePasskey(
  database: Queryable,
  userId: string,
  passkeyId: string,
): Promise<Passkey | undefined> {
  return database
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .where('id', '=', passkeyId)
    .returning(PASSKEY_COLUMNS)
    .executeTakeFirst();
}

/** Resolves to true only for the first caller with this `challengeId`. */
export async function insertUsedChallenge(
  database: Queryable,
  challengeId: string,
  now: Date,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('used_passkey_challenges')
    .values({ id: challengeId, usedAt: now.toISOString() })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}
