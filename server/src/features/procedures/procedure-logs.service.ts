import { Injectable } from '@nestjs/common';
import {
  createProcedureLog,
  getActionableLogStatus,
  idSchema,
  instantSchema,
  PROCEDURE_LOG_PAGE_SIZE,
  PROCEDURE_LOG_STATUSES,
  updateProcedureLog,
  type NewProcedureLog,
  type Page,
  type ProcedureLog,
  type ProcedureLogOverview,
  type ProcedureLogQuery,
  type ProcedureLogUpdate,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import { buildPage, decodeCursor } from '../../http/pagination';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { saveLogChange } from './log-changes';
import { getLogFieldSet } from './log-fields.queries';
import { loadLogRuleContext } from './log-rule-context';
import {
  countLogs,
  getLog,
  listLogsBefore,
  lockLog,
  type LogReader,
} from './procedure-logs.queries';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

@Injectable()
export class ProcedureLogsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listLogs(
    reader: LogReader,
    { cursor, ...filter }: ProcedureLogQuery,
  ): Promise<Page<ProcedureLog>> {
    const logs = await listLogsBefore(this.database, reader, {
      ...filter,
      sortKey: decodeCursor(cursor, sortKeySchema),
      limit: PROCEDURE_LOG_PAGE_SIZE + 1,
    });
    return buildPage(logs, PROCEDURE_LOG_PAGE_SIZE, log => [
      log.performedAt,
      log.id,
    ]);
  }

  async getOverview(reader: LogReader): Promise<ProcedureLogOverview> {
    const actionableStatus = getActionableLogStatus(reader.role);
    const statuses =
      reader.role === 'faculty' ? [actionableStatus] : PROCEDURE_LOG_STATUSES;
    const [actionableCount, ...pages] = await Promise.all([
      countLogs(this.database, reader, actionableStatus),
      ...statuses.map(status =>
        listLogsBefore(this.database, reader, {
          status,
          limit: PROCEDURE_LOG_PAGE_SIZE,
        }),
      ),
    ]);
    return { logs: pages.flat(), actionableStatus, actionableCount };
  }

  getLog(reader: LogReader, id: string): Promise<ProcedureLog> {
    return getLog(this.database, reader, id);
  }

  createLog(
    context: RequestContext,
    input: NewProcedureLog,
  ): Promise<ProcedureLog> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      await assertIdUnused(transaction, {
        table: 'procedure_logs',
        id: input.id,
        ownerColumn: 'userId',
        ownerId: user.id,
        recordLabel: 'log',
      });
      const rules = await loadLogRuleContext(transaction, context, input);
      const fieldSet = await getLogFieldSet(
        transaction,
        user.programId,
        input.fieldsVersion,
      );
      const after = createProcedureLog(input, fieldSet, rules);
      await saveLogChange(write, user.programId, 'create', { after });
      return after;
    });
  }

  updateLog(
    context: RequestContext,
    id: string,
    update: ProcedureLogUpdate,
  ): Promise<ProcedureLog> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const before = await lockLog(transaction, user, id);
      const rules = await loadLogRuleContext(transaction, context, update);
      const after = updateProcedureLog(before, update, rules);
      const verb = before.status === 'rejected' ? 'resubmit' : 'update';
      await saveLogChange(write, user.programId, verb, { before, after });
      return after;
    });
  }
}
