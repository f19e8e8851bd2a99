import {
  createNotFoundError,
  type Department,
  type ProgramMember,
  type Role,
} from '@wardtally/domain';
import type { DirectoryAccount } from '../../adapters/directory';
import type { Queryable } from '../../db/database';

const MEMBER_COLUMNS = [
  'id',
  'fullName',
  'email',
  'role',
  'programId',
  'homeDepartmentId',
  'deactivatedAt',
] as const;

/** What Wardtally, not the directory, says about a person. */
export interface Membership {
  programId: string;
  role: Role;
  homeDepartmentId: string;
}

export interface MemberRow extends ProgramMember, Membership {
  deactivatedAt: string | null;
}

export function getDepartment(
  database: Queryable,
  programId: string,
  departmentId: string,
): Promise<Department> {
  return database
    .selectFrom('departments')
    .select(['id', 'name', 'programId', 'retired'])
    .where('programId', '=', programId)
    .where('id', '=', departmentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('department'));
}

/** Resolves to undefined if the account has a user, in any program. */
export function insertMember(
  database: Queryable,
  { directoryId, email, fullName }: DirectoryAccount,
  membership: Membership,
): Promise<MemberRow | undefined> {
  return database
    .insertInto('users')
    .values({ directoryId, email, fullName, ...membership })
    .onConflict(conflict => conflict.column('directoryId').doNothing())
    .returning(MEMBER_COLUMNS)
    .executeTakeFirst();
}

/** Finds the program's user, active or not, and locks the row. */
export function lockMemberByDirectoryId(
  transaction: Queryable,
  programId: string,
  directoryId: string,
): Promise<MemberRow | undefined> {
  return transaction
    .selectFrom('users')
    .select(MEMBER_COLUMNS)
    .where('programId', '=', programId)
    .where('directoryId', '=', directoryId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function reactivateMember(
  database: Queryable,
  { directoryId, email, fullName }: DirectoryAccount,
  { programId, role, homeDepartmentId }: Membership,
): Promise<MemberRow> {
  return database
    .updateTable('users')
    .set({ email, fullName, role, homeDepartmentId, deactivatedAt: null })
    .where('programId', '=', programId)
    .where('directoryId', '=', directoryId)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
}
