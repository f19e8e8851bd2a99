import {
  confirmProcedureLogs,
  createProcedureLog,
  filterProcedureLogs,
  getActionableLogStatus,
  getPrivilegeStatus,
  getRecordById,
  PROCEDURE_LOG_PAGE_SIZE,
  PROCEDURE_LOG_STATUSES,
  rejectProcedureLog,
  updateProcedureLog,
  type Catalog,
  type Privilege,
  type ProcedureLog,
  type ProcedureLogFilter,
  type ProcedureLogOverview,
  type User,
} from '@wardtally/domain';
import type { ProceduresApi } from '../../src/services/api/proceduresApi';
import { getCurrentFieldSet } from '../../src/services/procedures/logFieldDrafts';
import { buildLogContext } from '../../src/services/procedures/logRequests';
import { completeApi } from './completeApi';
import type { FakeConnection } from './types';

/** Returns each list as a single page. */
export class FakeProcedures {
  private readonly logsById = new Map<string, ProcedureLog>();

  saveLog(log: ProcedureLog): ProcedureLog {
    this.logsById.set(log.id, log);
    return log;
  }

  listLogs(userId: string, filter: ProcedureLogFilter = {}): ProcedureLog[] {
    const logs = [...this.logsById.values()].filter(
      log => log.userId === userId || log.observerId === userId,
    );
    return filterProcedureLogs(logs, filter);
  }

  createApi({ catalog, handleRequest }: FakeConnection): ProceduresApi {
    return completeApi<ProceduresApi>({
      listLogs: query =>
        handleRequest(user => ({
          items: this.listLogs(user.id, query),
          nextCursor: null,
        })),
      getOverview: () => handleRequest(user => this.getOverview(user)),
      getLog: id => handleRequest(user => this.getLog(user, id)),
      listPrivileges: () =>
        handleRequest(user => ({
          items: this.listPrivileges(user, catalog),
          nextCursor: null,
        })),
      createLog: (input, metadata) =>
        handleRequest(user => {
          const context = buildLogContext(catalog, user, input);
          const fieldSet = getCurrentFieldSet(catalog);
          return this.saveLog(createProcedureLog(input, fieldSet, context));
        }, metadata),
      updateLog: ({ id, version }, input, metadata) =>
        handleRequest(user => {
          const context = buildLogContext(catalog, user, input);
          const log = this.getLog(user, id);
          return this.saveLog(
            updateProcedureLog(log, { ...input, version }, context),
          );
        }, metadata),
      confirmLogs: (records, metadata) =>
        handleRequest(user => {
          const now = new Date().toISOString();
          const logs = this.listLogs(user.id);
          const result = confirmProcedureLogs(logs, records, now);
          result.confirmed.forEach(log => this.saveLog(log));
          return result;
        }, metadata),
      rejectLog: (id, rejection, metadata) =>
        handleRequest(user => {
          const now = new Date().toISOString();
          const log = this.getLog(user, id);
          return this.saveLog(rejectProcedureLog(log, rejection, now));
        }, metadata),
    });
  }

  private getLog(user: User, logId: string): ProcedureLog {
    return getRecordById(this.listLogs(user.id), logId, 'log');
  }

  private getOverview({ id, role }: User): ProcedureLogOverview {
    const actionableStatus = getActionableLogStatus(role);
    return {
      logs: PROCEDURE_LOG_STATUSES.flatMap(status =>
        this.listLogs(id, { status }).slice(0, PROCEDURE_LOG_PAGE_SIZE),
      ),
      actionableStatus,
      actionableCount: this.listLogs(id, { status: actionableStatus }).length,
    };
  }

  /** The fake catalog has only the home department. */
  private listPrivileges(user: User, catalog: Catalog): Privilege[] {
    return catalog.procedures.map(({ id, name, target, supervision }) => {
      const completed = this.listLogs(user.id, {
        status: 'confirmed',
        procedureId: id,
      }).length;
      return {
        userId: user.id,
        procedureId: id,
        procedureName: name,
        departmentId: user.homeDepartmentId,
        departmentName: user.homeDepartmentName,
        target,
        completed,
        status: getPrivilegeStatus(completed, target),
        supervision,
        supervisionReason: null,
      };
    });
  }
}
