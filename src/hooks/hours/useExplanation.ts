import {
  isSameViolation,
  type ViolationKey,
  type ViolationRecord,
} from '@wardtally/domain';
import { saveExplanationKind } from '../../services/hours/dutyOutboxKinds';
import {
  buildRequest,
  getSyncState,
  isItemOfKind,
} from '../../services/outbox/items';
import { showSubmitToast } from '../../services/toast';
import type { SyncState } from '../../types/sync';
import { useOutboxItems } from '../useOutboxItems';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export interface Explanation {
  text: string;
  syncState?: SyncState;
  saveText(text: string): Promise<void>;
}

export function useExplanation(
  key: ViolationKey,
  storedViolations: readonly ViolationRecord[],
): Explanation {
  const { outbox } = useSession();
  const { createId } = useServices();
  const items = useOutboxItems();
  const queuedItem = items
    .filter(item => isItemOfKind(item, saveExplanationKind))
    .filter(item => isSameViolation(item.payload, key))
    .at(-1);
  const stored = storedViolations.find(violation =>
    isSameViolation(violation, key),
  );

  async function saveText(text: string): Promise<void> {
    // Reusing the record id keeps successive edits in order.
    const records = queuedItem?.records ?? [{ id: createId() }];
    const request = buildRequest(saveExplanationKind, records, {
      rule: key.rule,
      entryIds: key.entryIds,
      text,
    });
    showSubmitToast(
      await outbox.submitRequests([request]),
      text ? 'Explanation saved' : 'Explanation removed',
    );
  }

  return {
    text: queuedItem?.payload.text ?? stored?.explanation ?? '',
    syncState: queuedItem && getSyncState(items, queuedItem.records[0].id),
    saveText,
  };
}
