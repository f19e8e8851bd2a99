import {
  createNotFoundError,
  type Membership,
  type MembershipFields,
  type MembershipStatus,
} from '@wardtally/domain';
import { sql, type SqlBool } from 'kysely';
import type { Queryable } from '../../db/database';

// Omits lastActiveAt, which could date a trainee's answers about faculty.
export const MEMBERSHIP_COLUMNS = [
  'id',
  'fullName',
  'email',
  'role',
  'homeDepartmentId',
  'deactivatedAt',
  'version',
] as const;

interface MembershipPageRequest {
  status: MembershipStatus;
  previousId?: string;
  limit: number;
}

export function listMembershipsAfter(
  database: Queryable,
  programId: string,
  { status, previousId, limit }: MembershipPageRequest,
): Promise<Membership[]> {
  let query = database
    .selectFrom('users')
    .select(MEMBERSHIP_COLUMNS)
    .where('programId', '=', programId)
    .where('deactivatedAt', status === 'active' ? 'is' : 'is not', null)
    .orderBy('fullName')
    .orderBy('id')
    .limit(limit);
  if (previousId) {
    query = query.where(sql<SqlBool>`("fullName", id) > (
      select "fullName", id from users where id = ${previousId} and "programId" = ${programId}
    )`);
  }
  return query.execute();
}

export function getMembership(
  database: Queryable,
  programId: string,
  id: string,
): Promise<Membership> {
  return database
    .selectFrom('users')
    .select(MEMBERSHIP_COLUMNS)
    .where(eb => eb.and({ programId, id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('person'));
}

export async function getDirectoryId(
  database: Queryable,
  programId: string,
  id: string,
): Promise<string> {
  const { directoryId } = await database
    .selectFrom('users')
    .select('directoryId')
    .where(eb => eb.and({ programId, id }))
    .executeTakeFirstOrThrow(() => createNotFoundError('person'));
  return directoryId;
}

export async function countActiveMembers(
  database: Queryable,
  programId: string,
  filter: Partial<MembershipFields>,
): Promise<number> {
  const { count } = await database
    .selectFrom('users')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where(eb => eb.and({ programId, ...filter }))
    .where('deactivatedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function listActiveCoordinators(
  database: Queryable,
  programId: string,
): Promise<{ id: string; directoryId: string }[]> {
  return database
    .selectFrom('users')
    .select(['id', 'directoryId'])
    .where(eb => eb.and({ programId, role: 'coordinator' }))
    .where('deactivatedAt', 'is', null)
    .execute();
}

export async function updateMembership(
  database: Queryable,
  { id, role, homeDepartmentId, deactivatedAt, version }: Membership,
): Promise<void> {
  await database
    .updateTable('users')
    .set({ role, homeDepartmentId, deactivatedAt, version })
    .where('id', '=', id)
    .execute();
}
