import {
  createProcedureLog,
  getRecordById,
  updateProcedureLog,
  type Catalog,
  type LogFieldSet,
  type Person,
  type ProcedureLog,
  type ProcedureLogContext,
  type ProcedureLogInput,
} from '@wardtally/domain';
import { buildRequest } from '../outbox/items';
import type { OutboxRequest } from '../outbox/types';
import { createLogKind, updateLogKind } from './procedureOutboxKinds';

interface LogEdit {
  logId: string;
  /** The log that the edit is based on; undefined for a new one. */
  baseLog: ProcedureLog | undefined;
  input: ProcedureLogInput;
  fieldSet: LogFieldSet;
}

export function buildLogContext(
  catalog: Catalog,
  trainee: Person,
  input: ProcedureLogInput,
): ProcedureLogContext {
  return {
    now: new Date().toISOString(),
    trainee,
    observer: getRecordById(catalog.faculty, input.observerId, 'observer'),
    procedure: getRecordById(
      catalog.procedures,
      input.procedureId,
      'procedure',
    ),
    location: getRecordById(catalog.locations, input.locationId, 'location'),
  };
}

/** Throws an ApiError for an invalid edit, and returns undefined for no change. */
export function buildLogRequest(
  { logId, baseLog, input, fieldSet }: LogEdit,
  context: ProcedureLogContext,
): OutboxRequest | undefined {
  if (!baseLog) {
    const log = createProcedureLog({ ...input, id: logId }, fieldSet, context);
    return buildRequest(createLogKind, [{ id: logId }], log);
  }
  const update = { ...input, version: baseLog.version };
  const log = updateProcedureLog(baseLog, update, context);
  return log === baseLog
    ? undefined
    : buildRequest(updateLogKind, [baseLog], log);
}
