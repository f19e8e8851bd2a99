import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { ApiError, MINUTE_MS, SECOND_MS } from '@wardtally/domain';
import type { Api } from '../api';
import type { WriteMetadata } from '../api/types';
import { settleActiveFetches } from '../cache/queryClient';
import { CATALOG_QUERY_KEY } from '../catalog';
import { toError } from '../errors';
import { findNextItem, rebaseItems } from './items';
import { getOutboxKind } from './kinds';
import type { OutboxStore } from './OutboxStore';
import type { OutboxItem } from './types';

const MAX_SERVER_ERRORS = 5;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
// A 401 concerns the session, not the item, which is sent after the next sign-in.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface SenderDependencies {
  api: Api;
  queryClient: QueryClient;
  createId(): string;
}

/** True if `error` is the API's verdict on the item itself. */
function isItemError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status <= 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

function buildMetadata(item: OutboxItem): WriteMetadata {
  // The age is negative if the device's clock was set back.
  const ageMs = Math.max(0, Date.now() - Date.parse(item.createdAt));
  return {
    idempotencyKey: item.id,
    timeZone: item.timeZone,
    queuedSeconds: Math.floor(ageMs / SECOND_MS),
  };
}

/** Sends items one at a time and in order, retrying with exponential backoff. */
export class OutboxSender {
  private activeRun: Promise<void> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly store: OutboxStore,
    private readonly dependencies: SenderDependencies,
  ) {}

  /** Resolves when nothing more can be sent for now; never rejects. */
  syncNow(): Promise<void> {
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return this.startRun();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private startRun(): Promise<void> {
    if (!this.store.state.getState().isSyncing) {
      clearTimeout(this.retryTimer);
      this.activeRun = this.sendPendingItems();
    }
    return this.activeRun;
  }

  private async sendPendingItems(): Promise<void> {
    const staleQueryKeys = new Set<QueryKey>();
    this.store.state.setState({ isSyncing: true });
    try {
      let item = findNextItem(this.store.getItems());
      while (item && !this.isStopped) {
        await this.sendItem(item);
        staleQueryKeys.add(getOutboxKind(item.kind).queryKey);
        item = findNextItem(this.store.getItems());
      }
      this.store.state.setState({ isSyncing: false, retryError: null });
    } catch (error) {
      this.store.state.setState({
        isSyncing: false,
        retryError: toError(error),
      });
      this.scheduleRetry();
    }
    for (const queryKey of staleQueryKeys) {
      this.dependencies.queryClient.invalidateQueries({ queryKey });
    }
  }

  /** Resolves once the item is completed or failed; rejects if it needs a retry. */
  private async sendItem(item: OutboxItem): Promise<void> {
    const kind = getOutboxKind(item.kind);
    try {
      const result = await kind.sendItem(
        this.dependencies.api,
        item,
        buildMetadata(item),
      );
      // After sign-out, the next session's store owns the rows; it sends a repeat.
      if (!this.isStopped) {
        await this.completeItem(item, result);
      }
    } catch (error) {
      if (this.isStopped || !isItemError(error)) {
        throw error;
      }
      await this.recordItemError(item, error);
    }
  }

  private async completeItem(item: OutboxItem, result: unknown): Promise<void> {
    const { queryClient, createId } = this.dependencies;
    const kind = getOutboxKind(item.kind);
    await settleActiveFetches(queryClient, kind.queryKey);
    // SQLite writes are serialized, so the cache is stored before the item is removed.
    kind.updateCache(queryClient, result);

    const savedRecords = kind.listSavedRecords?.(result) ?? [];
    const rejectedItems = (
      kind.listRejectedRequests?.(result, item.payload) ?? []
    ).map(request => ({ ...item, ...request, id: createId() }));
    await this.store.updateItems(items => {
      const otherItems = items.filter(other => other.id !== item.id);
      return {
        removed: [item],
        saved: [...rejectedItems, ...rebaseItems(otherItems, savedRecords)],
      };
    });
  }

  private async recordItemError(
    item: OutboxItem,
    error: ApiError,
  ): Promise<void> {
    const serverErrorCount = item.serverErrorCount + 1;
    if (error.status === 500 && serverErrorCount < MAX_SERVER_ERRORS) {
      await this.store.patchItem(item.id, { serverErrorCount });
      throw error;
    }
    await this.store.patchItem(item.id, {
      failure: { ...error.toBody(), status: error.status },
    });
    // The form may have offered a choice from a stale catalog.
    this.dependencies.queryClient.invalidateQueries({
      queryKey: CATALOG_QUERY_KEY,
    });
  }

  private scheduleRetry(): void {
    if (this.isStopped) {
      return;
    }
    this.retryTimer = setTimeout(() => this.startRun(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
