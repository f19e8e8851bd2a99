import { ApiError } from '@wardtally/domain';
import type { StoreApi } from 'zustand/vanilla';
import { getDeviceTimeZone } from '../deviceTime';
import {
  findFailedItem,
  hasRecord,
  isRejected,
  listBlockedItems,
  listWithDependents,
} from './items';
import { OutboxSender, type SenderDependencies } from './OutboxSender';
import type { OutboxState, OutboxStore } from './OutboxStore';
import type {
  OutboxItem,
  OutboxRequest,
  SubmitOutcome,
  SubmitResponse,
} from './types';

/** A later response is shown only on the record's row and in Settings. */
const RESPONSE_TIMEOUT_MS = 800;

function listSupersededItems(
  items: readonly OutboxItem[],
  requests: readonly OutboxRequest[],
): OutboxItem[] {
  const records = requests.flatMap(request => request.records);
  return listWithDependents(
    items,
    item => isRejected(item) && records.some(({ id }) => hasRecord(item, id)),
  );
}

/** The write path of the app: commits to SQLite first, then sends. */
export class Outbox {
  readonly state: StoreApi<OutboxState>;
  private readonly sender: OutboxSender;

  constructor(
    private readonly store: OutboxStore,
    private readonly dependencies: SenderDependencies,
  ) {
    this.state = store.state;
    this.sender = new OutboxSender(store, dependencies);
  }

  /**
   * Stores `requests` atomically, replacing any rejected items of the same
   * records, and starts sending them.
   */
  async enqueueRequests(
    requests: readonly OutboxRequest[],
  ): Promise<OutboxItem[]> {
    let newItems: OutboxItem[] = [];
    await this.store.updateItems(items => {
      const nextPosition = (items.at(-1)?.position ?? 0) + 1;
      newItems = requests.map((request, index) => ({
        ...request,
        id: this.dependencies.createId(),
        position: nextPosition + index,
        timeZone: getDeviceTimeZone(),
        createdAt: new Date().toISOString(),
        serverErrorCount: 0,
        failure: null,
      }));
      return { removed: listSupersededItems(items, requests), saved: newItems };
    });
    this.syncNow();
    return newItems;
  }

  /** Waits up to RESPONSE_TIMEOUT_MS for the server to answer `newItems`. */
  async waitForResponse(
    newItems: readonly OutboxItem[],
  ): Promise<SubmitResponse> {
    const itemIds = newItems.map(item => item.id);
    await this.waitWhileResponseExpected(itemIds);

    const items = this.store.getItems();
    const firstItem = items.find(item => item.id === itemIds[0]);
    if (firstItem?.failure && isRejected(firstItem)) {
      const { failure } = firstItem;
      const error = ApiError.fromBody(failure.status, failure);
      return { outcome: 'failed', rejection: { item: firstItem, error } };
    }
    const records = newItems.flatMap(item => item.records);
    if (records.some(({ id }) => findFailedItem(items, id))) {
      return { outcome: 'failed' };
    }
    const isQueued = items.some(item => itemIds.includes(item.id));
    return { outcome: isQueued ? 'queued' : 'sent' };
  }

  /**
   * For a screen that stays open and so keeps the input itself. If the first
   * request is rejected at once, discards it and throws its ApiError.
   */
  async submitRequests(
    requests: readonly OutboxRequest[],
  ): Promise<SubmitOutcome> {
    const isCorrection =
      listSupersededItems(this.store.getItems(), requests).length > 0;
    const { outcome, rejection } = await this.waitForResponse(
      await this.enqueueRequests(requests),
    );
    if (!rejection) {
      return outcome;
    }
    // A correction replaced stored input, so it must stay stored itself.
    if (!isCorrection) {
      await this.discardItem(rejection.item.id);
    }
    throw rejection.error;
  }

  syncNow(): Promise<void> {
    return this.sender.syncNow();
  }

  async retryItem(itemId: string): Promise<void> {
    await this.store.patchItem(itemId, { failure: null, serverErrorCount: 0 });
    await this.syncNow();
  }

  /** Also discards later items of the same record, which were based on it. */
  discardItem(itemId: string): Promise<void> {
    return this.store.updateItems(items => ({
      removed: listWithDependents(items, item => item.id === itemId),
    }));
  }

  discardAllItems(): Promise<void> {
    return this.store.updateItems(items => ({ removed: items }));
  }

  stop(): void {
    this.sender.stop();
  }

  private isResponseExpected(itemIds: readonly string[]): boolean {
    const { items, retryError } = this.state.getState();
    const blockedItems = listBlockedItems(items);
    return (
      retryError === null &&
      items.some(
        item => itemIds.includes(item.id) && !blockedItems.includes(item),
      )
    );
  }

  private async waitWhileResponseExpected(
    itemIds: readonly string[],
  ): Promise<void> {
    if (!this.isResponseExpected(itemIds)) {
      return;
    }
    await new Promise<void>(resolve => {
      const stopWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const timer = setTimeout(stopWaiting, RESPONSE_TIMEOUT_MS);
      const unsubscribe = this.state.subscribe(() => {
        if (!this.isResponseExpected(itemIds)) {
          stopWaiting();
        }
      });
    });
  }
}
