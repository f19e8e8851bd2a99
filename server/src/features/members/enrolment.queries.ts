import type { Membership, MembershipFields } from '@wardtally/domain';
import type { DirectoryAccount } from '../../adapters/directory';
import type { Queryable } from '../../db/database';
import { lockUsers } from '../../db/locks';
import { MEMBERSHIP_COLUMNS } from './memberships.queries';

export interface Enrolment extends MembershipFields {
  programId: string;
}

/** Serializes the enrolment of each person across programs. */
export function lockDirectoryAccounts(
  transaction: Queryable,
  accounts: readonly DirectoryAccount[],
): Promise<void> {
  return lockUsers(
    transaction,
    accounts.map(({ directoryId }) => `directory:${directoryId}`),
  );
}

/** A passkey signs in the person, so their active user must be able to remove it. */
async function transferPasskeys(
  database: Queryable,
  directoryId: string,
  userId: string,
): Promise<void> {
  await database
    .updateTable('passkeys')
    .from('users')
    .set({ userId })
    .whereRef('users.id', '=', 'passkeys.userId')
    .where('users.directoryId', '=', directoryId)
    .execute();
}

/** Resolves to undefined if the account is in this program or active in another. */
export async function insertMember(
  transaction: Queryable,
  { directoryId, email, fullName }: DirectoryAccount,
  enrolment: Enrolment,
): Promise<Membership | undefined> {
  const member = await transaction
    .insertInto('users')
    .values({ directoryId, email, fullName, ...enrolment })
    .onConflict(conflict => conflict.doNothing())
    .returning(MEMBERSHIP_COLUMNS)
    .executeTakeFirst();
  if (member) {
    await transferPasskeys(transaction, directoryId, member.id);
  }
  return member;
}

/** Finds the program's user, active or not. */
export function findMemberByDirectoryId(
  database: Queryable,
  programId: string,
  directoryId: string,
): Promise<Membership | undefined> {
  return database
    .selectFrom('users')
    .select(MEMBERSHIP_COLUMNS)
    .where('programId', '=', programId)
    .where('directoryId', '=', directoryId)
    .executeTakeFirst();
}

export async function reactivateMember(
  transaction: Queryable,
  { directoryId, email, fullName }: DirectoryAccount,
  { programId, role, homeDepartmentId }: Enrolment,
): Promise<Membership> {
  const member = await transaction
    .updateTable('users')
    .set({ email, fullName, role, homeDepartmentId, deactivatedAt: null })
    .set('version', eb => eb('version', '+', 1))
    .where('programId', '=', programId)
    .where('directoryId', '=', directoryId)
    .returning(MEMBERSHIP_COLUMNS)
    .executeTakeFirstOrThrow();
  await transferPasskeys(transaction, directoryId, member.id);
  return member;
}
