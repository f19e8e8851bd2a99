import type { Role } from '../auth';
import type {
  ProcedureLog,
  ProcedureLogFilter,
  ProcedureLogStatus,
} from './logSchemas';

export const PROCEDURE_LOG_PAGE_SIZE = 50;

/** Returns the status of the logs that wait for a user with `role`. */
export function getActionableLogStatus(role: Role): ProcedureLogStatus {
  return role === 'faculty' ? 'pending' : 'rejected';
}

function compareNewestFirst(first: ProcedureLog, second: ProcedureLog): number {
  if (first.performedAt === second.performedAt) {
    return first.id < second.id ? 1 : -1;
  }
  return first.performedAt < second.performedAt ? 1 : -1;
}

/** Filters and orders `logs` as GET /api/procedure-logs does. */
export function filterProcedureLogs(
  logs: readonly ProcedureLog[],
  { status, procedureId, departmentId }: ProcedureLogFilter,
): ProcedureLog[] {
  return logs
    .filter(
      log =>
        (!status || log.status === status) &&
        (!procedureId || log.procedureId === procedureId) &&
        (!departmentId || log.departmentId === departmentId),
    )
    .sort(compareNewestFirst);
}
