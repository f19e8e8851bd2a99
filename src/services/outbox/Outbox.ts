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
import type { OutboxItem, OutboxRequest, SubmitOutcome } from './types';

/** How long a form stays open for the server's response. */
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
   * Queues `requests` atomically, replacing any rejected items of the same
   * records, and waits briefly for the server. If the first request is rejected
   * in that time, throws its ApiError so that the open form can show it.
   */
  async submitRequests(
    requests: readonly OutboxRequest[],
  ): Promise<SubmitOutcome> {
    const isCorrection =
      listSupersededItems(this.store.getItems(), requests).length > 0;
    const itemIds = await this.enqueueRequests(requests);
    this.syncNow();
    await this.waitForResponses(itemIds);

    const items = this.store.getItems();
    const firstItem = items.find(item => item.id === itemIds[0]);
    if (firstItem?.failure && isRejected(firstItem)) {
      // A correction replaced stored input, so it must stay stored itself.
      if (!isCorrection) {
        await this.discardItem(firstItem.id);
      }
      throw ApiError.fromBody(firstItem.failure.status, firstItem.failure);
    }
    const records = requests.flatMap(request => request.records);
    if (records.some(({ id }) => findFailedItem(items, id))) {
      return 'failed';
    }
    return items.some(item => itemIds.includes(item.id)) ? 'queued' : 'sent';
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

  private async enqueueRequests(
    requests: readonly OutboxRequest[],
  ): Promise<string[]> {
    const itemIds = requests.map(() => this.dependencies.createId());
    await this.store.updateItems(items => {
      const nextPosition = (items.at(-1)?.position ?? 0) + 1;
      return {
        removed: listSupersededItems(items, requests),
        saved: requests.map((request, index) => ({
          ...request,
          id: itemIds[index],
          position: nextPosition + index,
          timeZone: getDeviceTimeZone(),
          createdAt: new Date().toISOString(),
          serverErrorCount: 0,
          failure: null,
        })),
      };
    });
    return itemIds;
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

  private async waitForResponses(itemIds: readonly string[]): Promise<void> {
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
