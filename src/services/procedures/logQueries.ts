// Only the overview is stored in SQLite, because its size is bounded. The paged
// lists stay in memory and fall back to it.
import type { QueryClient } from '@tanstack/react-query';
import type { ProcedureLog, ProcedureLogOverview } from '@wardtally/domain';
import {
  listPagedItems,
  updateFirstPage,
  type PagedData,
} from '../cache/pagedQuery';

export const LOGS_QUERY_KEY = ['procedureLogs'];
export const LOG_OVERVIEW_QUERY_KEY = ['procedureLogs', 'overview'];
export const LOG_LIST_QUERY_KEY = ['procedureLogs', 'list'];
export const LOG_DETAIL_QUERY_KEY = ['procedureLogs', 'detail'];

/** Removes duplicates, keeping the highest version of each log. */
export function mergeLogs(logs: readonly ProcedureLog[]): ProcedureLog[] {
  const logsById = new Map<string, ProcedureLog>();
  for (const log of logs) {
    if (log.version > (logsById.get(log.id)?.version ?? 0)) {
      logsById.set(log.id, log);
    }
  }
  return [...logsById.values()];
}

export function findCachedLog(
  queryClient: QueryClient,
  logId: string,
): ProcedureLog | undefined {
  const overview = queryClient.getQueryData<ProcedureLogOverview>(
    LOG_OVERVIEW_QUERY_KEY,
  );
  const copies = queryClient
    .getQueriesData<PagedData<ProcedureLog>>({ queryKey: LOG_LIST_QUERY_KEY })
    .flatMap(([, list]) => listPagedItems(list))
    .concat(overview?.logs ?? [])
    .filter(log => log.id === logId);
  return mergeLogs(copies).at(0);
}

function addToOverview(
  overview: ProcedureLogOverview,
  savedLogs: readonly ProcedureLog[],
): ProcedureLogOverview {
  const countActionable = (logs: ProcedureLog[]): number =>
    logs.filter(log => log.status === overview.actionableStatus).length;
  const logs = mergeLogs([...overview.logs, ...savedLogs]);
  const countDelta = countActionable(logs) - countActionable(overview.logs);
  return {
    ...overview,
    logs,
    actionableCount: overview.actionableCount + countDelta,
  };
}

export function upsertCachedLogs(
  queryClient: QueryClient,
  savedLogs: readonly ProcedureLog[],
): void {
  queryClient.setQueryData<ProcedureLogOverview>(
    LOG_OVERVIEW_QUERY_KEY,
    overview => overview && addToOverview(overview, savedLogs),
  );
  // Readers merge, filter and sort all pages, so the first can hold any log.
  queryClient.setQueriesData<PagedData<ProcedureLog>>(
    { queryKey: LOG_LIST_QUERY_KEY },
    list => updateFirstPage(list, logs => mergeLogs([...logs, ...savedLogs])),
  );
  for (const log of savedLogs) {
    queryClient.setQueriesData<ProcedureLog>(
      { queryKey: [...LOG_DETAIL_QUERY_KEY, log.id] },
      cachedLog =>
        cachedLog && cachedLog.version > log.version ? cachedLog : log,
    );
  }
}
