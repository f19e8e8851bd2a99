import { Injectable } from '@nestjs/common';
import {
  confirmProcedureLog,
  confirmProcedureLogs,
  rejectProcedureLog,
  type BatchConfirmationResult,
  type LogRejection,
  type ProcedureLog,
  type RecordVersion,
} from '@wardtally/domain';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { saveLogChange } from './log-changes';
import { lockLog, lockLogs } from './procedure-logs.queries';

@Injectable()
export class LogReviewService {
  constructor(private readonly writes: WriteService) {}

  confirmLog(
    context: RequestContext,
    { id, version }: RecordVersion,
  ): Promise<ProcedureLog> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const before = await lockLog(write.transaction, user, id);
      const after = confirmProcedureLog(before, version, now.toISOString());
      await saveLogChange(write, user.programId, 'confirm', { before, after });
      return after;
    });
  }

  rejectLog(
    context: RequestContext,
    id: string,
    rejection: LogRejection,
  ): Promise<ProcedureLog> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const before = await lockLog(write.transaction, user, id);
      const after = rejectProcedureLog(before, rejection, now.toISOString());
      await saveLogChange(write, user.programId, 'reject', { before, after });
      return after;
    });
  }

  confirmLogs(
    context: RequestContext,
    records: readonly RecordVersion[],
  ): Promise<BatchConfirmationResult> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const ids = records.map(record => record.id);
      const logs = await lockLogs(write.transaction, user, ids);
      const result = confirmProcedureLogs(logs, records, now.toISOString());
      for (const after of result.confirmed) {
        const before = logs.find(log => log.id === after.id);
        await saveLogChange(write, user.programId, 'confirm', {
          before,
          after,
        });
      }
      return result;
    });
  }
}
