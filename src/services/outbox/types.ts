import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type {
  ApiError,
  Catalog,
  ErrorBody,
  RecordVersion,
} from '@wardtally/domain';
import type { RouteTarget } from '../../types/navigation';
import type { Api } from '../api';
import type { WriteMetadata } from '../api/types';

export interface OutboxRequest<Payload = unknown> {
  kind: string;
  /**
   * The records that the write changes, at the versions it is based on. Items
   * that share a record are sent in order and pass the version along.
   */
  records: RecordVersion[];
  payload: Payload;
}

export interface OutboxFailure extends ErrorBody {
  status: number;
}

export interface OutboxItem<Payload = unknown> extends OutboxRequest<Payload> {
  /** Also the idempotency key. */
  id: string;
  position: number;
  timeZone: string;
  createdAt: string;
  serverErrorCount: number;
  /** While set, the item is not sent and is shown as "Needs attention". */
  failure: OutboxFailure | null;
}

/** The part of a batch that the server rejected. */
export interface RejectedRequest extends OutboxRequest {
  failure: OutboxFailure;
}

export interface ItemDescription {
  title: string;
  /** The user's input, in words. */
  detail: string;
}

/** All that a feature defines to send a write through the outbox. */
export interface OutboxKind<Payload = unknown, Result = unknown> {
  /** Stored with each item, so a released name never changes. */
  name: string;
  /** The queries under this key are refetched after the write. */
  queryKey: QueryKey;
  sendItem(
    api: Api,
    item: OutboxItem<Payload>,
    metadata: WriteMetadata,
  ): Promise<Result>;
  /** Adds the result to the cache, in case the refetch does not succeed. */
  updateCache(queryClient: QueryClient, result: Result): void;
  describeItem(payload: Payload, catalog: Catalog | undefined): ItemDescription;
  /** Returns the new versions, which later items of the same records take. */
  listSavedRecords?(result: Result): RecordVersion[];
  listRejectedRequests?(result: Result, payload: Payload): RejectedRequest[];
  /** Returns the form in which a rejected item is corrected. */
  getEditRoute?(item: OutboxItem<Payload>): RouteTarget;
}

/**
 * `queued`: the write is stored on the device, but the server has not answered.
 * `failed`: it is stored, but it or an item before it needs attention.
 */
export type SubmitOutcome = 'sent' | 'queued' | 'failed';

export interface SubmitResponse {
  outcome: SubmitOutcome;
  /** Set if the server rejected the first of the submitted items. */
  rejection?: { item: OutboxItem; error: ApiError };
}
