import {
  batchConfirmationResultSchema,
  logFieldSetSchema,
  privilegePageSchema,
  procedureLogOverviewSchema,
  procedureLogPageSchema,
  procedureLogSchema,
  procedureSchema,
  targetImpactSchema,
  type BatchConfirmationResult,
  type LogFieldSet,
  type LogRejection,
  type NewProcedureLog,
  type Page,
  type Privilege,
  type Procedure,
  type ProcedureLog,
  type ProcedureLogInput,
  type ProcedureLogOverview,
  type ProcedureLogQuery,
  type RecordVersion,
  type TargetImpact,
  type TargetUpdate,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface ProceduresApi {
  listLogs(query: ProcedureLogQuery): Promise<Page<ProcedureLog>>;
  getOverview(): Promise<ProcedureLogOverview>;
  getLog(id: string): Promise<ProcedureLog>;
  createLog(
    log: NewProcedureLog,
    metadata: WriteMetadata,
  ): Promise<ProcedureLog>;
  updateLog(
    record: RecordVersion,
    input: ProcedureLogInput,
    metadata: WriteMetadata,
  ): Promise<ProcedureLog>;
  confirmLogs(
    records: RecordVersion[],
    metadata: WriteMetadata,
  ): Promise<BatchConfirmationResult>;
  rejectLog(
    id: string,
    rejection: LogRejection,
    metadata: WriteMetadata,
  ): Promise<ProcedureLog>;
  listPrivileges(): Promise<Page<Privilege>>;
  getTargetImpact(procedureId: string, target: number): Promise<TargetImpact>;
  updateTarget(
    procedureId: string,
    update: TargetUpdate,
    metadata: WriteMetadata,
  ): Promise<Procedure>;
  updateLogFields(
    update: LogFieldSet,
    metadata: WriteMetadata,
  ): Promise<LogFieldSet>;
}

const LOGS_PATH = '/procedure-logs';

export function createProceduresApi(http: HttpClient): ProceduresApi {
  return {
    listLogs: query =>
      http.sendRequest('GET', LOGS_PATH, procedureLogPageSchema, { query }),
    getOverview: () =>
      http.sendRequest(
        'GET',
        `${LOGS_PATH}/overview`,
        procedureLogOverviewSchema,
      ),
    getLog: id =>
      http.sendRequest('GET', `${LOGS_PATH}/${id}`, procedureLogSchema),
    createLog: (body, metadata) =>
      http.sendRequest('POST', LOGS_PATH, procedureLogSchema, {
        body,
        metadata,
      }),
    updateLog: ({ id, version }, input, metadata) =>
      http.sendRequest('PUT', `${LOGS_PATH}/${id}`, procedureLogSchema, {
        body: { ...input, version },
        metadata,
      }),
    confirmLogs: (logs, metadata) =>
      http.sendRequest(
        'POST',
        `${LOGS_PATH}/confirm-all`,
        batchConfirmationResultSchema,
        { body: { logs }, metadata },
      ),
    rejectLog: (id, body, metadata) =>
      http.sendRequest(
        'POST',
        `${LOGS_PATH}/${id}/reject`,
        procedureLogSchema,
        { body, metadata },
      ),
    listPrivileges: () =>
      http.sendRequest('GET', '/privileges', privilegePageSchema),
    getTargetImpact: (procedureId, target) =>
      http.sendRequest(
        'GET',
        `/procedures/${procedureId}/target-impact`,
        targetImpactSchema,
        { query: { target } },
      ),
    updateTarget: (procedureId, body, metadata) =>
      http.sendRequest(
        'PUT',
        `/procedures/${procedureId}/target`,
        procedureSchema,
        { body, metadata },
      ),
    updateLogFields: (body, metadata) =>
      http.sendRequest('PUT', '/log-fields', logFieldSetSchema, {
        body,
        metadata,
      }),
  };
}
