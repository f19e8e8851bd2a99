// The observer's commands. Callers pass only logs that name the observer.
import {
  ApiError,
  assertVersion,
  createNotFoundError,
  type RecordVersion,
} from '../common';
import type {
  BatchConfirmationResult,
  LogRejection,
  ProcedureLog,
} from './logSchemas';

function applyVerdict(
  log: ProcedureLog,
  version: number,
  verdict: Pick<ProcedureLog, 'status' | 'rejectReason'>,
  now: string,
): ProcedureLog {
  if (log.status !== 'pending') {
    throw new ApiError(
      409,
      'log_already_reviewed',
      `This log was already ${log.status}.`,
    );
  }
  assertVersion(log, version, 'log');
  return { ...log, ...verdict, version: version + 1, updatedAt: now };
}

export function confirmProcedureLog(
  log: ProcedureLog,
  version: number,
  now: string,
): ProcedureLog {
  return applyVerdict(
    log,
    version,
    { status: 'confirmed', rejectReason: null },
    now,
  );
}

export function rejectProcedureLog(
  log: ProcedureLog,
  { version, reason }: LogRejection,
  now: string,
): ProcedureLog {
  return applyVerdict(
    log,
    version,
    { status: 'rejected', rejectReason: reason },
    now,
  );
}

/** Confirms each record independently: one failure does not affect the rest. */
export function confirmProcedureLogs(
  logs: readonly ProcedureLog[],
  records: readonly RecordVersion[],
  now: string,
): BatchConfirmationResult {
  const result: BatchConfirmationResult = { confirmed: [], failed: [] };
  const logsById = new Map(logs.map(log => [log.id, log]));
  for (const { id, version } of records) {
    try {
      const log = logsById.get(id);
      if (!log) {
        throw createNotFoundError('log');
      }
      const confirmedLog = confirmProcedureLog(log, version, now);
      logsById.set(id, confirmedLog);
      result.confirmed.push(confirmedLog);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      result.failed.push({ id, version, error: error.toBody() });
    }
  }
  return result;
}
