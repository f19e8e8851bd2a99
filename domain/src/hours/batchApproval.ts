import { ApiError, type RecordVersion } from '../common';
import { approveHourEntry, getHourEntry } from './commands';
import { isDateEditable } from './editWindow';
import type { BatchApprovalResult, HourEntry } from './schemas';
import type { HourRuleContext } from './validation';

/** `pending` for "Approve all pending", `scheduled` for "Worked as scheduled". */
export type BatchStatus = 'pending' | 'scheduled';

export function isBatchApprovable(
  entry: HourEntry,
  status: BatchStatus,
  today: string,
): boolean {
  return (
    entry.status === status &&
    entry.date < today &&
    isDateEditable(entry.date, today)
  );
}

function approveBatchItem(
  { id, version }: RecordVersion,
  status: BatchStatus,
  context: HourRuleContext,
): HourEntry {
  const entry = getHourEntry(id, context);
  const approvedEntry = approveHourEntry(entry, version, context);
  if (!isBatchApprovable(entry, status, context.today)) {
    throw new ApiError(
      422,
      'not_batch_approvable',
      `Only ${status} entries on past days can be approved together.`,
    );
  }
  return approvedEntry;
}

/** Approves each record independently: one failure does not affect the rest. */
export function approveHourEntries(
  records: readonly RecordVersion[],
  status: BatchStatus,
  context: HourRuleContext,
): BatchApprovalResult {
  const result: BatchApprovalResult = { approved: [], failed: [] };
  let { entries } = context;
  for (const record of records) {
    try {
      const approved = approveBatchItem(record, status, {
        ...context,
        entries,
      });
      entries = entries.map(entry =>
        entry.id === approved.id ? approved : entry,
      );
      result.approved.push(approved);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      result.failed.push({
        id: record.id,
        version: record.version,
        error: error.toBody(),
      });
    }
  }
  return result;
}
