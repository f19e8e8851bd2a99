import { notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../useSession';

/** True while the last fetch of any list that is in use has failed. */
export function useHasFailedQuery(): boolean {
  const cache = useSession().queryClient.getQueryCache();
  const subscribe = useCallback(
    // Batched, because the cache also notifies while a component is rendering.
    (onChange: () => void) =>
      cache.subscribe(notifyManager.batchCalls(onChange)),
    [cache],
  );
  return useSyncExternalStore(subscribe, () =>
    cache
      .getAll()
      .some(query => query.state.error !== null && query.isActive()),
  );
}
