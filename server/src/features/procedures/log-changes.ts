import type { ProcedureLog } from '@wardtally/domain';
import type { Write } from '../../http/write.service';
import { insertLog, updateLog } from './procedure-logs.queries';

// Omits `fields` and `rejectReason`, which the coordinator may not read.
const LOG_AUDIT_FIELDS = [
  'procedureId',
  'locationId',
  'performedAt',
  'observerId',
  'status',
  'version',
] as const;

/** Stores and audits a new or changed log. */
export async function saveLogChange(
  write: Write,
  programId: string,
  verb: string,
  { before, after }: { before?: ProcedureLog; after: ProcedureLog },
): Promise<void> {
  if (before === after) {
    return;
  }
  if (before) {
    await updateLog(write.transaction, after);
  } else {
    await insertLog(write.transaction, programId, after);
  }
  write.recordChange({
    action: `procedure_log.${verb}`,
    recordId: after.id,
    ownerId: after.userId,
    fields: LOG_AUDIT_FIELDS,
    before,
    after,
  });
}
