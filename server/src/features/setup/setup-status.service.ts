import { Injectable } from '@nestjs/common';
import {
  isSetupStepOptional,
  listRemainingSetupSteps,
  type Ok,
  type SetupStatus,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { CatalogService } from '../catalog/catalog.service';
import { listActiveMembers } from '../members/members.queries';
import {
  isOptionalSetupSkipped,
  markOptionalSetupSkipped,
} from './setup-status.queries';
import { listFormerAssignees } from './waiting-work.queries';

@Injectable()
export class SetupStatusService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly writes: WriteService,
  ) {}

  async getStatus({ user, now }: RequestContext): Promise<SetupStatus> {
    const { programId } = user;
    const [catalog, members, isSkipped, formerAssignees] = await Promise.all([
      this.catalog.getCatalog(programId),
      listActiveMembers(this.database, programId),
      isOptionalSetupSkipped(this.database, programId),
      listFormerAssignees(this.database, programId, now),
    ]);
    const steps = listRemainingSetupSteps(catalog, members);
    return {
      remainingSteps: isSkipped
        ? steps.filter(step => !isSetupStepOptional(step))
        : steps,
      formerAssignees,
    };
  }

  skipOptionalSteps(context: RequestContext): Promise<Ok> {
    const { programId } = context.user;
    return this.writes.runWrite<Ok>(context, async write => {
      await markOptionalSetupSkipped(write.transaction, programId);
      write.recordChange({
        action: 'program.skip-optional-setup',
        recordId: programId,
        fields: [],
      });
      return { ok: true };
    });
  }
}
