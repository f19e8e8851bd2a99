import { assertCatalogEntryActive, type Membership } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import type { Write } from '../../http/write.service';
import { deleteUserSessions } from '../auth/sessions.queries';
import { getDepartment } from '../catalog/catalog.queries';
import { updateMembership } from './memberships.queries';

export type AuditedWrite = Pick<Write, 'transaction' | 'recordChange'>;

export function recordMemberChange(
  write: AuditedWrite,
  verb: string,
  change: { before?: Membership; after: Membership },
): void {
  write.recordChange({
    ...change,
    action: `member.${verb}`,
    recordId: change.after.id,
    ownerId: change.after.id,
    fields: ['role', 'homeDepartmentId', 'deactivatedAt'],
  });
}

export async function saveMembership(
  write: AuditedWrite,
  before: Membership,
  changes: Partial<Membership>,
): Promise<Membership> {
  const { transaction } = write;
  const after = { ...before, ...changes, version: before.version + 1 };
  // Ending a session also makes the device drop what it cached for the old role.
  if (after.deactivatedAt || after.role !== before.role) {
    // Sessions before the user, which is the lock order of updateLastActiveAt.
    await deleteUserSessions(transaction, after.id);
  }
  await updateMembership(transaction, after);
  recordMemberChange(write, after.deactivatedAt ? 'deactivate' : 'update', {
    before,
    after,
  });
  return after;
}

export async function assertDepartmentAssignable(
  database: Queryable,
  programId: string,
  departmentId: string,
): Promise<void> {
  const department = await getDepartment(database, programId, departmentId);
  assertCatalogEntryActive(department, 'department');
}
