import {
  isSameViolation,
  type ViolationKey,
  type ViolationRecord,
} from '@wardtally/domain';
import { saveExplanationKind } from '../../services/hours/dutyOutboxKinds';
import {
  buildRequest,
  findFailedItem,
  getSyncState,
  isItemOfKind,
} from '../../services/outbox/items';
import type { OutboxItem, OutboxRequest } from '../../services/outbox/types';
import type { SyncState } from '../../types/sync';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';

export interface Explanation {
  text: string;
  syncState?: SyncState;
  failedItem?: OutboxItem;
  buildSaveRequest(text: string): OutboxRequest;
}

export function useExplanation(
  key: ViolationKey,
  storedViolations: readonly ViolationRecord[],
): Explanation {
  const { createId } = useServices();
  const items = useOutboxItems();
  const queuedItem = items
    .filter(item => isItemOfKind(item, saveExplanationKind))
    .filter(item => isSameViolation(item.payload, key))
    .at(-1);
  const stored = storedViolations.find(violation =>
    isSameViolation(violation, key),
  );

  function buildSaveRequest(text: string): OutboxRequest {
    // Reusing the record id keeps successive edits in order.
    const records = queuedItem?.records ?? [{ id: createId() }];
    return buildRequest(saveExplanationKind, records, {
      rule: key.rule,
      entryIds: key.entryIds,
      text,
    });
  }

  return {
    text: queuedItem?.payload.text ?? stored?.explanation ?? '',
    syncState: queuedItem && getSyncState(items, queuedItem.records[0].id),
    failedItem: queuedItem && findFailedItem(items, queuedItem.records[0].id),
    buildSaveRequest,
  };
}
