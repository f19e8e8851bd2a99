import {
  filterProcedureLogs,
  type ProcedureLog,
  type ProcedureLogOverview,
} from '@wardtally/domain';
import { useMemo } from 'react';
import { hasRecord, listApplicableItems } from '../../services/outbox/items';
import { LOG_OVERVIEW_QUERY_KEY } from '../../services/procedures/logQueries';
import { overlayQueuedLogs } from '../../services/procedures/procedureOutboxKinds';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export function useLogOverview(): ApiQuery<ProcedureLogOverview> {
  const { api, user } = useSession();
  return useApiQuery({
    queryKey: LOG_OVERVIEW_QUERY_KEY,
    queryFn: () => api.procedures.getOverview(),
    enabled: user.role === 'gme' || user.role === 'faculty',
  });
}

/** Returns the stored and queued logs, newest first. */
export function useRecentLogs(): ProcedureLog[] {
  const storedLogs = useLogOverview().data?.logs;
  const items = useOutboxItems();
  return useMemo(
    () => filterProcedureLogs(overlayQueuedLogs(storedLogs ?? [], items), {}),
    [storedLogs, items],
  );
}

/** Counts the logs that wait for the user, less those with a queued correction. */
export function useActionableLogCount(): number {
  const overview = useLogOverview().data;
  const items = listApplicableItems(useOutboxItems());
  if (!overview) {
    return 0;
  }
  const correctedLogs = overview.logs.filter(
    log =>
      log.status === overview.actionableStatus &&
      items.some(item => hasRecord(item, log.id)),
  );
  return overview.actionableCount - correctedLogs.length;
}
