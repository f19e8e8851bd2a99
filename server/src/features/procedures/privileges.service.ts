import { Injectable } from '@nestjs/common';
import {
  assertVersion,
  computeTargetImpact,
  type Page,
  type Privilege,
  type Procedure,
  type TargetImpact,
  type TargetUpdate,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import {
  listCompletedCounts,
  listTraineePrivileges,
} from './privileges.queries';
import {
  getProcedure,
  lockProcedure,
  updateProcedureTarget,
} from './procedures.queries';

@Injectable()
export class PrivilegesService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  /** The catalog bounds this list, so it is always one page. */
  async listPrivileges({ user }: RequestContext): Promise<Page<Privilege>> {
    const items = await listTraineePrivileges(
      this.database,
      user.programId,
      user.id,
    );
    return { items, nextCursor: null };
  }

  async getTargetImpact(
    { user: { programId } }: RequestContext,
    procedureId: string,
    nextTarget: number,
  ): Promise<TargetImpact> {
    const [procedure, counts] = await Promise.all([
      getProcedure(this.database, programId, procedureId),
      listCompletedCounts(this.database, programId, procedureId),
    ]);
    return computeTargetImpact(counts, procedure.target, nextTarget);
  }

  updateTarget(
    context: RequestContext,
    procedureId: string,
    { target, supervision, version }: TargetUpdate,
  ): Promise<Procedure> {
    return this.writes.runWrite(context, async write => {
      const before = await lockProcedure(
        write.transaction,
        context.user.programId,
        procedureId,
      );
      assertVersion(before, version, 'procedure');
      if (before.target === target && before.supervision === supervision) {
        return before;
      }
      const after = { ...before, target, supervision, version: version + 1 };
      await updateProcedureTarget(write.transaction, after);
      write.recordChange({
        action: 'procedure.update-target',
        recordId: procedureId,
        fields: ['target', 'supervision', 'version'],
        before,
        after,
      });
      return after;
    });
  }
}
