import { Injectable } from '@nestjs/common';
import {
  assertCoordinatorRemains,
  assertMembershipActive,
  assertVersion,
  idSchema,
  type Membership,
  type MembershipQuery,
  type MembershipUpdate,
  type Page,
  type RecordVersion,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database, type Queryable } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { deleteUserSessions } from '../auth/sessions.queries';
import { lockProgramSetup } from './lock-program-setup';
import {
  assertDepartmentAssignable,
  recordMemberChange,
} from './member-changes';
import {
  countActiveMembers,
  getMembership,
  listMembershipsAfter,
  updateMembership,
} from './memberships.queries';

const PAGE_SIZE = 250;
const sortKeySchema = z.tuple([idSchema]);

async function lockActiveMembership(
  transaction: Queryable,
  { user }: RequestContext,
  { id, version }: RecordVersion,
): Promise<Membership> {
  await lockProgramSetup(transaction, user);
  const membership = await getMembership(transaction, user.programId, id);
  assertVersion(membership, version, 'person');
  assertMembershipActive(membership);
  return membership;
}

async function saveMembershipChange(
  write: Write,
  programId: string,
  before: Membership,
  changes: Partial<Membership>,
): Promise<Membership> {
  const { transaction } = write;
  const after = { ...before, ...changes, version: before.version + 1 };
  const coordinatorCount = await countActiveMembers(transaction, programId, {
    role: 'coordinator',
  });
  assertCoordinatorRemains(before, after, coordinatorCount);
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

@Injectable()
export class MembershipsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listMemberships(
    { user }: RequestContext,
    { status, cursor }: MembershipQuery,
  ): Promise<Page<Membership>> {
    const rows = await listMembershipsAfter(this.database, user.programId, {
      status,
      previousId: decodeCursor(cursor, sortKeySchema)?.[0],
      limit: PAGE_SIZE + 1,
    });
    return buildPage(rows, PAGE_SIZE, ({ id }) => [id]);
  }

  getMembership({ user }: RequestContext, id: string): Promise<Membership> {
    return getMembership(this.database, user.programId, id);
  }

  updateMembership(
    context: RequestContext,
    id: string,
    { role, homeDepartmentId, version }: MembershipUpdate,
  ): Promise<Membership> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const before = await lockActiveMembership(transaction, context, {
        id,
        version,
      });
      if (
        before.role === role &&
        before.homeDepartmentId === homeDepartmentId
      ) {
        return before;
      }
      await assertDepartmentAssignable(
        transaction,
        programId,
        homeDepartmentId,
      );
      return saveMembershipChange(write, programId, before, {
        role,
        homeDepartmentId,
      });
    });
  }

  deactivateMembership(
    context: RequestContext,
    record: RecordVersion,
  ): Promise<Membership> {
    return this.writes.runWrite(context, async write => {
      const before = await lockActiveMembership(
        write.transaction,
        context,
        record,
      );
      return saveMembershipChange(write, context.user.programId, before, {
        deactivatedAt: context.now.toISOString(),
      });
    });
  }
}
