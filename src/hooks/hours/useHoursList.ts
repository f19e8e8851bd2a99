import {
  findUpcomingViolations,
  formatCount,
  getVisibleRange,
  hasCountedOverlap,
  isApprovalExpiring,
  isBatchApprovable,
  listDates,
  type BatchStatus,
  type HourEntry,
} from '@wardtally/domain';
import {
  buildBatchApprovalRequests,
  buildRuleContext,
  buildStatusRequest,
} from '../../services/hours/hourRequests';
import { showErrorToast, showSubmitToast } from '../../services/toast';
import type { HourDay } from '../../types/hours';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';
import { useHours, type HoursData } from './useHours';

export interface HoursList extends HoursData {
  days: HourDay[];
  expiringEntries: HourEntry[];
  batches: Record<BatchStatus, HourEntry[]>;
  approveEntry(entry: HourEntry): Promise<void>;
  approveBatch: AsyncAction<[BatchStatus]>;
}

/** Newest first. A date outside the range is listed while it has unsynced input. */
function listDays({
  entries,
  rows,
  violations,
  leaveDates,
  today,
}: HoursData): HourDay[] {
  const upcomingViolations = findUpcomingViolations(entries, today);
  const violatingIds = new Set(
    violations.flatMap(violation => violation.entryIds),
  );
  const unsyncedDates = rows
    .filter(row => row.syncState)
    .map(row => row.entry.date);
  const dates = new Set([
    ...listDates(getVisibleRange(today)),
    ...unsyncedDates,
  ]);
  return [...dates]
    .sort()
    .reverse()
    .map(date => {
      const dayRows = rows.filter(row => row.entry.date === date);
      return {
        date,
        rows: dayRows,
        hasViolation: dayRows.some(row => violatingIds.has(row.entry.id)),
        isLeave: leaveDates.includes(date),
        upcomingViolations: upcomingViolations.filter(
          violation => violation.periodEnd === date,
        ),
      };
    });
}

export function useHoursList(): HoursList {
  const { outbox, user } = useSession();
  const items = useOutboxItems();
  const hours = useHours();
  const { entries, rows, today } = hours;

  const listBatch = (status: BatchStatus): HourEntry[] =>
    rows
      .filter(row => row.syncState?.status !== 'failed')
      .map(row => row.entry)
      .filter(entry => isBatchApprovable(entry, status, today))
      // A shift that overlaps logged hours must be corrected on its own.
      .filter(entry => !hasCountedOverlap(entry, entries));
  const batches = {
    pending: listBatch('pending'),
    scheduled: listBatch('scheduled'),
  };

  // Not an AsyncAction, because several rows can be approved in quick succession.
  async function approveEntry(entry: HourEntry): Promise<void> {
    try {
      const request = buildStatusRequest(
        entry,
        'approve',
        buildRuleContext(user.id, entries),
      );
      showSubmitToast(await outbox.submitRequests([request]), 'Hours approved');
    } catch (error) {
      showErrorToast(error);
    }
  }

  const approveBatch = useAsyncAction(async (status: BatchStatus) => {
    const batch = batches[status];
    const context = buildRuleContext(user.id, entries);
    const outcome = await outbox.submitRequests(
      buildBatchApprovalRequests(batch, status, items, context),
    );
    showSubmitToast(
      outcome,
      `${formatCount(batch.length, 'entry', 'entries')} approved`,
    );
  }, showErrorToast);

  return {
    ...hours,
    days: listDays(hours),
    expiringEntries: entries.filter(entry => isApprovalExpiring(entry, today)),
    batches,
    approveEntry,
    approveBatch,
  };
}
