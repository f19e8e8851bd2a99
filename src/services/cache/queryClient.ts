import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '@wardtally/domain';

/** Spread into the options of a query that must not be stored in SQLite. */
export const MEMORY_ONLY = { meta: { persist: false }, gcTime: 5 * MINUTE_MS };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 2 * SECOND_MS,
        gcTime: Infinity,
        retry: false,
        // NetInfo can be wrong, so a request is attempted even when offline.
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
    },
  });
}

function hasData(query: Query): boolean {
  return query.state.data !== undefined;
}

/**
 * Call before updating the cache, which a fetch in progress would overwrite.
 * A refetch is cancelled. A first fetch is awaited, since nothing replaces it.
 */
export async function settleActiveFetches(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const emptyQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: query => !hasData(query) });
  await Promise.allSettled(emptyQueries.map(query => query.promise));
  await queryClient.cancelQueries({ queryKey, predicate: hasData });
}
