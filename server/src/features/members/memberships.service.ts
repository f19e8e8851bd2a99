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
import { Directory } from '../../adapters/directory';
import { Database, type Queryable } from '../../db/database';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { lockProgramSetup } from './lock-program-setup';
import { assertDepartmentAssignable, saveMembership } from './member-changes';
import {
  getMembership,
  listActiveCoordinators,
  listMembershipsAfter,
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

/** `departedIds` are coordinators who can no longer sign in. */
async function saveMembershipChange(
  write: Write,
  programId: string,
  before: Membership,
  changes: Partial<Membership>,
  departedIds: readonly string[],
): Promise<Membership> {
  const coordinators = await listActiveCoordinators(
    write.transaction,
    programId,
  );
  const coordinatorCount = coordinators.filter(
    ({ id }) => !departedIds.includes(id),
  ).length;
  assertCoordinatorRemains(before, { ...before, ...changes }, coordinatorCount);
  return saveMembership(write, before, changes);
}

@Injectable()
export class MembershipsService {
  constructor(
    private readonly database: Database,
    private readonly directory: Directory,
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

  async updateMembership(
    context: RequestContext,
    id: string,
    { role, homeDepartmentId, version }: MembershipUpdate,
  ): Promise<Membership> {
    const { programId } = context.user;
    const departedIds =
      role === 'coordinator'
        ? []
        : await this.listDepartedCoordinatorIds(context, id);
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
      return saveMembershipChange(
        write,
        programId,
        before,
        {
          role,
          homeDepartmentId,
        },
        departedIds,
      );
    });
  }

  async deactivateMembership(
    context: RequestContext,
    record: RecordVersion,
  ): Promise<Membership> {
    const departedIds = await this.listDepartedCoordinatorIds(
      context,
      record.id,
    );
    return this.writes.runWrite(context, async write => {
      const before = await lockActiveMembership(
        write.transaction,
        context,
        record,
      );
      return saveMembershipChange(
        write,
        context.user.programId,
        before,
        {
          deactivatedAt: context.now.toISOString(),
        },
        departedIds,
      );
    });
  }

  /** Only a coordinator who removes themselves depends on the others. */
  private async listDepartedCoordinatorIds(
    { user }: RequestContext,
    removedId: string,
  ): Promise<string[]> {
    if (removedId !== user.id) {
      return [];
    }
    const departedIds: string[] = [];
    for (const { id, directoryId } of await listActiveCoordinators(
      this.database,
      user.programId,
    )) {
      if (id !== user.id && !(await this.directory.findById(directoryId))) {
        departedIds.push(id);
      }
    }
    return departedIds;
  }
}
