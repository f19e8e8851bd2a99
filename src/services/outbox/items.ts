// Pure functions over outbox items, which are always in sending order.
import { VERSION_CONFLICT, type RecordVersion } from '@wardtally/domain';
import type { SyncState } from '../../types/sync';
import type { OutboxItem, OutboxKind, OutboxRequest } from './types';

/** The version of a record that is new or has no versions. */
const NO_VERSION = 0;

export function buildRequest<Payload, Result>(
  kind: OutboxKind<Payload, Result>,
  records: readonly { id: string; version?: number }[],
  payload: Payload,
): OutboxRequest<Payload> {
  return {
    kind: kind.name,
    records: records.map(({ id, version = NO_VERSION }) => ({ id, version })),
    payload,
  };
}

export function isItemOfKind<Payload, Result>(
  item: OutboxItem,
  kind: OutboxKind<Payload, Result>,
): item is OutboxItem<Payload> {
  return item.kind === kind.name;
}

/**
 * True if the server rejected the item, so it was certainly not applied. After
 * a 500 that is unknown, so such an item can be retried but not replaced.
 */
export function isRejected({ failure }: OutboxItem): boolean {
  return failure !== null && failure.status < 500;
}

/** True if the item was rejected because its record was changed elsewhere. */
export function hasVersionConflict(item: OutboxItem | undefined): boolean {
  return item?.failure?.code === VERSION_CONFLICT;
}

export function hasRecord(item: OutboxRequest, recordId: string): boolean {
  return item.records.some(record => record.id === recordId);
}

/** Returns the items that match `isRoot`, and later items of the same records. */
export function listWithDependents(
  items: readonly OutboxItem[],
  isRoot: (item: OutboxItem) => boolean,
): OutboxItem[] {
  const recordIds = new Set<string>();
  const matches: OutboxItem[] = [];
  for (const item of items) {
    if (isRoot(item) || item.records.some(({ id }) => recordIds.has(id))) {
      item.records.forEach(({ id }) => recordIds.add(id));
      matches.push(item);
    }
  }
  return matches;
}

/** Returns the failed items and those that wait behind them. */
export function listBlockedItems(items: readonly OutboxItem[]): OutboxItem[] {
  return listWithDependents(items, item => item.failure !== null);
}

export function findNextItem(
  items: readonly OutboxItem[],
): OutboxItem | undefined {
  const blockedItems = listBlockedItems(items);
  return items.find(item => !blockedItems.includes(item));
}

/** Omits rejected items and their dependents, which will never be applied. */
export function listApplicableItems(
  items: readonly OutboxItem[],
): OutboxItem[] {
  const rejectedItems = listWithDependents(items, isRejected);
  return items.filter(item => !rejectedItems.includes(item));
}

/** Returns updated copies of the items that refer to one of `savedRecords`. */
export function rebaseItems(
  items: readonly OutboxItem[],
  savedRecords: readonly RecordVersion[],
): OutboxItem[] {
  const versions = new Map(
    savedRecords.map(({ id, version }) => [id, version]),
  );
  return items
    .filter(item => item.records.some(({ id }) => versions.has(id)))
    .map(item => ({
      ...item,
      records: item.records.map(({ id, version }) => ({
        id,
        version: versions.get(id) ?? version,
      })),
    }));
}

export function findFailedItem(
  items: readonly OutboxItem[],
  recordId: string,
): OutboxItem | undefined {
  return items.find(item => item.failure && hasRecord(item, recordId));
}

// Shared, so that a memoized row does not re-render while it keeps waiting.
const WAITING_STATE: SyncState = { status: 'waiting' };

export function getSyncState(
  items: readonly OutboxItem[],
  recordId: string,
): SyncState | undefined {
  const failure = findFailedItem(items, recordId)?.failure;
  if (failure) {
    return { status: 'failed', failureMessage: failure.message };
  }
  return items.some(item => hasRecord(item, recordId))
    ? WAITING_STATE
    : undefined;
}
