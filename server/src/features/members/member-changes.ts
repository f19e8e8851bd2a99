import { assertCatalogEntryActive, type Membership } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import type { Write } from '../../http/write.service';
import { getDepartment } from '../catalog/catalog.queries';

export function recordMemberChange(
  write: Write,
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

export async function assertDepartmentAssignable(
  database: Queryable,
  programId: string,
  departmentId: string,
): Promise<void> {
  const department = await getDepartment(database, programId, departmentId);
  assertCatalogEntryActive(department, 'department');
}
