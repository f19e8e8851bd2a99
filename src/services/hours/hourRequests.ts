// Turns the trainee's actions into outbox requests. Each applies the domain's
// validation first, so that an invalid change throws its ApiError even offline.
import {
  assertHourEntryDeletable,
  createHourEntry,
  HOUR_STATUS_ACTIONS,
  pickHourFields,
  updateHourEntry,
  type BatchStatus,
  type HourEntry,
  type HourFields,
  type HourRuleContext,
  type HourStatusAction,
} from '@wardtally/domain';
import { getDeviceDate, toDeviceLocal } from '../deviceTime';
import { buildRequest, hasRecord } from '../outbox/items';
import type { OutboxItem, OutboxRequest } from '../outbox/types';
import {
  approveBatchKind,
  changeStatusKind,
  createEntryKind,
  deleteEntryKind,
  updateEntryKind,
} from './hourOutboxKinds';

export interface EntryEdit {
  entryId: string;
  /** The entry that the edit is based on; undefined for a new one. */
  baseEntry: HourEntry | undefined;
  fields: HourFields;
  shouldApprove: boolean;
}

export function buildRuleContext(
  userId: string,
  entries: readonly HourEntry[],
): HourRuleContext {
  return {
    userId,
    entries,
    now: new Date().toISOString(),
    today: getDeviceDate(),
    arrivalDate: getDeviceDate(),
    toLocal: toDeviceLocal,
  };
}

export function buildStatusRequest(
  entry: HourEntry,
  action: HourStatusAction,
  context: HourRuleContext,
): OutboxRequest {
  HOUR_STATUS_ACTIONS[action].command(entry, entry.version, context);
  return buildRequest(changeStatusKind, [entry], {
    action,
    fields: pickHourFields(entry),
  });
}

export function buildSaveRequests(
  { entryId, baseEntry, fields, shouldApprove }: EntryEdit,
  context: HourRuleContext,
): OutboxRequest[] {
  const savedEntry = baseEntry
    ? updateHourEntry(
        baseEntry,
        { ...fields, version: baseEntry.version },
        context,
      )
    : createHourEntry({ ...fields, id: entryId }, context);

  const requests: OutboxRequest[] = [];
  if (!baseEntry) {
    requests.push(buildRequest(createEntryKind, [{ id: entryId }], fields));
  } else if (savedEntry !== baseEntry) {
    requests.push(buildRequest(updateEntryKind, [baseEntry], fields));
  }
  if (shouldApprove && savedEntry.status !== 'approved') {
    requests.push(buildStatusRequest(savedEntry, 'approve', context));
  }
  return requests;
}

export function buildDeleteRequest(
  entry: HourEntry,
  context: HourRuleContext,
): OutboxRequest {
  assertHourEntryDeletable(entry, entry.version, context);
  return buildRequest(deleteEntryKind, [entry], pickHourFields(entry));
}

/**
 * An entry with queued changes is approved by a request of its own, so that a
 * rejection of those changes cannot block the whole batch.
 */
export function buildBatchApprovalRequests(
  entries: readonly HourEntry[],
  status: BatchStatus,
  queuedItems: readonly OutboxItem[],
  context: HourRuleContext,
): OutboxRequest[] {
  const isQueued = (entry: HourEntry): boolean =>
    queuedItems.some(item => hasRecord(item, entry.id));
  const requests = entries
    .filter(isQueued)
    .map(entry => buildStatusRequest(entry, 'approve', context));

  const syncedEntries = entries.filter(entry => !isQueued(entry));
  if (syncedEntries.length > 0) {
    const fieldsById = Object.fromEntries(
      syncedEntries.map(entry => [entry.id, pickHourFields(entry)]),
    );
    requests.push(
      buildRequest(approveBatchKind, syncedEntries, { status, fieldsById }),
    );
  }
  return requests;
}
