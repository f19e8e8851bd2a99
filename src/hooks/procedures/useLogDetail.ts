import type { ProcedureLog } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import {
  findFailedItem,
  hasRecord,
  isItemOfKind,
  listApplicableItems,
} from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import {
  findCachedLog,
  LOG_DETAIL_QUERY_KEY,
} from '../../services/procedures/logQueries';
import {
  createLogKind,
  overlayQueuedLogs,
} from '../../services/procedures/procedureOutboxKinds';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export interface LogDetail {
  /** The log as the trainee last left it, including input that was refused. */
  log: ProcedureLog;
  /** What the server will hold once synced; undefined if it refused a new log. */
  savedLog: ProcedureLog | undefined;
  failedItem: OutboxItem | undefined;
}

export function useLogDetail(logId: string): ApiQuery<LogDetail> {
  const { api, queryClient } = useSession();
  const items = useOutboxItems().filter(item => hasRecord(item, logId));
  const query = useApiQuery<ProcedureLog>({
    queryKey: [...LOG_DETAIL_QUERY_KEY, logId],
    queryFn: () => api.procedures.getLog(logId),
    initialData: () => findCachedLog(queryClient, logId),
    initialDataUpdatedAt: 0,
    enabled: !items.some(item => isItemOfKind(item, createLogKind)),
    ...MEMORY_ONLY,
    // The next visit starts from the list's copy, which may be newer by then.
    gcTime: 0,
  });

  const storedLogs = query.data ? [query.data] : [];
  const log = overlayQueuedLogs(storedLogs, items).at(0);
  const savedLog = overlayQueuedLogs(storedLogs, listApplicableItems(items)).at(
    0,
  );
  return {
    ...query,
    hasData: log !== undefined,
    data: log && { log, savedLog, failedItem: findFailedItem(items, logId) },
  };
}
