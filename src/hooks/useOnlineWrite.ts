import type { QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Api } from '../services/api';
import type { WriteMetadata } from '../services/api/types';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useServices } from './useServices';
import { useSession } from './useSession';

interface OnlineWriteOptions<Input, Result> {
  /** The request must depend only on `input`, which identifies a retry. */
  send(api: Api, input: Input, metadata: WriteMetadata): Promise<Result>;
  /** Refetched after the write, also if it fails on a stale version. */
  queryKeys: readonly QueryKey[];
  onSuccess?(result: Result, input: Input): void;
  onError?(error: Error): void;
}

/** A write that needs a connection and does not go through the outbox. */
export function useOnlineWrite<Input, Result>({
  send,
  queryKeys,
  onSuccess,
  onError,
}: OnlineWriteOptions<Input, Result>): AsyncAction<[Input]> {
  const { api, queryClient } = useSession();
  const { createId } = useServices();
  // A retry with the same input reuses its key, in case only the response was lost.
  const keysByInput = useRef(new Map<string, string>());

  return useAsyncAction(async (input: Input) => {
    const serializedInput = JSON.stringify(input);
    const idempotencyKey =
      keysByInput.current.get(serializedInput) ?? createId();
    keysByInput.current.set(serializedInput, idempotencyKey);
    try {
      const result = await send(api, input, { idempotencyKey });
      keysByInput.current.clear();
      onSuccess?.(result, input);
    } finally {
      queryKeys.forEach(queryKey =>
        queryClient.invalidateQueries({ queryKey }),
      );
    }
  }, onError);
}
