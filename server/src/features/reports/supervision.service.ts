import { Injectable } from '@nestjs/common';
import {
  assertVersion,
  type SupervisionOverride,
  type SupervisionOverrideUpdate,
} from '@wardtally/domain';
import { lockUsers } from '../../db/locks';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { getMember } from '../members/members.queries';
import { getProcedure } from '../procedures/procedures.queries';
import {
  listSupervisionOverrides,
  upsertSupervisionOverride,
} from './queries/supervision.queries';

@Injectable()
export class SupervisionService {
  constructor(private readonly writes: WriteService) {}

  saveOverride(
    context: RequestContext,
    userId: string,
    procedureId: string,
    { supervision, reason, version }: SupervisionOverrideUpdate,
  ): Promise<SupervisionOverride> {
    const { programId } = context.user;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await getMember(transaction, programId, userId, ['gme']);
      await getProcedure(transaction, programId, procedureId);
      await lockUsers(transaction, [userId]);

      const overrides = await listSupervisionOverrides(transaction, userId);
      const before = overrides.find(row => row.procedureId === procedureId);
      assertVersion(before ?? { version: 0 }, version, 'supervision level');
      const after = {
        userId,
        procedureId,
        supervision,
        reason,
        version: version + 1,
        updatedAt: context.now.toISOString(),
      };
      await upsertSupervisionOverride(transaction, after);
      write.recordChange({
        action: 'supervision_override.save',
        recordId: procedureId,
        ownerId: userId,
        fields: ['supervision', 'reason', 'version'],
        before,
        after,
      });
      return after;
    });
  }
}
