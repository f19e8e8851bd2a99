import type { User } from '@wardtally/domain';
import type { DirectoryAccount } from '../../adapters/directory';
import type { Queryable } from '../../db/database';

export function findActiveUser(
  database: Queryable,
  directoryId: string,
): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .innerJoin('programs', 'programs.id', 'users.programId')
    .innerJoin('departments', 'departments.id', 'users.homeDepartmentId')
    .select([
      'users.id',
      'users.role',
      'users.fullName',
      'users.email',
      'users.programId',
      'programs.name as programName',
      'programs.timeZone as programTimeZone',
      'users.homeDepartmentId',
      'departments.name as homeDepartmentName',
    ])
    .where('users.directoryId', '=', directoryId)
    .where('users.deactivatedAt', 'is', null)
    .executeTakeFirst();
}

/** The directory is the source of truth for names and email addresses. */
export async function updateUserFromDirectory(
  database: Queryable,
  { directoryId, email, fullName }: DirectoryAccount,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ email, fullName })
    .where('directoryId', '=', directoryId)
    .where(eb => eb('email', '!=', email).or('fullName', '!=', fullName))
    .execute();
}
