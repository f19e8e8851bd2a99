import {
  applyHourFields,
  applyHourStatus,
  buildManualEntry,
  compareEntries,
  HOUR_STATUS_ACTIONS,
  type HourEntry,
} from '@wardtally/domain';
import type { HourRow } from '../../types/hours';
import {
  getSyncState,
  isItemOfKind,
  listApplicableItems,
} from '../outbox/items';
import type { OutboxItem } from '../outbox/types';
import {
  approveBatchKind,
  changeStatusKind,
  createEntryKind,
  deleteEntryKind,
  updateEntryKind,
} from './hourOutboxKinds';

/** Idempotent: after a lost response, `entry` already includes the item's change. */
function applyItem(
  entry: HourEntry | undefined,
  item: OutboxItem,
  userId: string,
): HourEntry | undefined {
  const { createdAt, records } = item;
  if (
    isItemOfKind(item, createEntryKind) ||
    isItemOfKind(item, updateEntryKind)
  ) {
    return entry
      ? applyHourFields(entry, item.payload, createdAt)
      : buildManualEntry(
          { ...item.payload, id: records[0].id },
          userId,
          createdAt,
        );
  }
  if (isItemOfKind(item, changeStatusKind)) {
    const { status } = HOUR_STATUS_ACTIONS[item.payload.action];
    return entry && applyHourStatus(entry, status, createdAt);
  }
  if (isItemOfKind(item, approveBatchKind)) {
    return entry && applyHourStatus(entry, 'approved', createdAt);
  }
  return isItemOfKind(item, deleteEntryKind) ? undefined : entry;
}

function applyItems(
  cachedEntries: readonly HourEntry[],
  items: readonly OutboxItem[],
  userId: string,
): HourEntry[] {
  const entriesById = new Map<string, HourEntry | undefined>(
    cachedEntries.map(entry => [entry.id, entry]),
  );
  for (const item of items) {
    for (const { id } of item.records) {
      entriesById.set(id, applyItem(entriesById.get(id), item, userId));
    }
  }
  return [...entriesById.values()]
    .filter(entry => entry !== undefined)
    .sort(compareEntries);
}

/** Returns the entries that the server will hold once the outbox is sent. */
export function projectEntries(
  cachedEntries: readonly HourEntry[],
  items: readonly OutboxItem[],
  userId: string,
): HourEntry[] {
  return applyItems(cachedEntries, listApplicableItems(items), userId);
}

/**
 * A failed action is shown on the hours that it was taken on, because the
 * server may have changed or removed the entry since.
 */
function expandFailedItem(item: OutboxItem): OutboxItem[] {
  const kind = updateEntryKind.name;
  if (item.failure && isItemOfKind(item, changeStatusKind)) {
    return [{ ...item, kind, payload: item.payload.fields }, item];
  }
  return item.failure && isItemOfKind(item, deleteEntryKind)
    ? [{ ...item, kind }]
    : [item];
}

/** Unlike projectEntries, keeps rejected input and failed deletions visible. */
export function buildHourRows(
  cachedEntries: readonly HourEntry[],
  items: readonly OutboxItem[],
  userId: string,
): HourRow[] {
  const visibleItems = items.flatMap(expandFailedItem);
  return applyItems(cachedEntries, visibleItems, userId).map(entry => ({
    entry,
    syncState: getSyncState(items, entry.id),
  }));
}
