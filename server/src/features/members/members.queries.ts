import {
  createNotFoundError,
  type ProgramMember,
  type Role,
} from '@wardtally/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../db/database';

export function listActiveMembers(
  database: Queryable,
  programId: string,
): Promise<ProgramMember[]> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName', 'email', 'role'])
    .where('programId', '=', programId)
    .where('deactivatedAt', 'is', null)
    .orderBy('fullName')
    .execute();
}

/** Throws a 404 unless the user is in the program and has one of `roles`. */
export function getMember(
  database: Queryable,
  programId: string,
  userId: string,
  roles: readonly Role[],
): Promise<ProgramMember & { isActive: boolean }> {
  return database
    .selectFrom('users')
    .select([
      'id',
      'fullName',
      'email',
      'role',
      sql<boolean>`"deactivatedAt" is null`.as('isActive'),
    ])
    .where('programId', '=', programId)
    .where('id', '=', userId)
    .where('role', 'in', roles)
    .executeTakeFirstOrThrow(() => createNotFoundError('person'));
}
