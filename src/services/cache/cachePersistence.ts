// One row per query: an update rewrites only that query, and is queued at once.
import type { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@wardtally/domain';
import type { LocalDatabase } from '../storage/LocalDatabase';

const MAX_CACHE_AGE_MS = 90 * DAY_MS;

interface CacheRow {
  queryKey: string;
  data: string;
}

export async function restoreQueryCache(
  database: LocalDatabase,
  queryClient: QueryClient,
): Promise<void> {
  await database.runStatement('delete from query_cache where updatedAt < ?', [
    Date.now() - MAX_CACHE_AGE_MS,
  ]);
  const rows = await database.selectRows<CacheRow>(
    'select queryKey, data from query_cache',
  );
  for (const row of rows) {
    // Restored as stale, so that it is shown at once and then refetched.
    queryClient.setQueryData(JSON.parse(row.queryKey), JSON.parse(row.data), {
      updatedAt: 1,
    });
  }
}

/** Stores each query result until the returned function is called. */
export function persistQueryCache(
  database: LocalDatabase,
  queryClient: QueryClient,
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || event.query.meta?.persist === false) {
      return;
    }
    database
      .runStatement(
        'insert or replace into query_cache (queryKey, data, updatedAt) values (?, ?, ?)',
        [
          event.query.queryHash,
          JSON.stringify(event.query.state.data),
          Date.now(),
        ],
      )
      // The server still has this data, and the next fetch writes it again.
      .catch(() => undefined);
  });
}
