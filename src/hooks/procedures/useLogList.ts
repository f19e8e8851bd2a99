import {
  filterProcedureLogs,
  type Catalog,
  type ProcedureLog,
  type ProcedureLogFilter,
} from '@wardtally/domain';
import { useMemo } from 'react';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import {
  LOG_LIST_QUERY_KEY,
  mergeLogs,
} from '../../services/procedures/logQueries';
import { overlayQueuedLogs } from '../../services/procedures/procedureOutboxKinds';
import type { LoadState } from '../../types/loadState';
import { combineLoadStates } from '../useApiQuery';
import { useCatalog } from '../useCatalog';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';
import { useLogOverview } from './useLogOverview';

// A refetch requests every loaded page, so the pages are dropped with the screen.
const LIST_CACHE_OPTIONS = { ...MEMORY_ONLY, gcTime: 0 };

export interface LogList {
  loadState: LoadState;
  catalog: Catalog | undefined;
  /** Newest first, with queued changes applied. */
  logs: ProcedureLog[];
  /** True until the server answers; `logs` then lacks the older logs. */
  isPartial: boolean;
}

export function useLogList(filter: ProcedureLogFilter): LogList {
  const { api } = useSession();
  const catalog = useCatalog();
  const overview = useLogOverview();
  const items = useOutboxItems();
  const list = usePagedQuery({
    ...buildPagedQuery([...LOG_LIST_QUERY_KEY, filter], page =>
      api.procedures.listLogs({ ...filter, ...page }),
    ),
    ...LIST_CACHE_OPTIONS,
  });

  const { status, procedureId, departmentId } = filter;
  const cachedLogs = list.hasData ? list.items : overview.data?.logs;
  const logs = useMemo(() => {
    const knownLogs = overlayQueuedLogs(mergeLogs(cachedLogs ?? []), items);
    return filterProcedureLogs(knownLogs, {
      status,
      procedureId,
      departmentId,
    });
  }, [cachedLogs, items, status, procedureId, departmentId]);

  return {
    loadState: {
      ...combineLoadStates(list, overview, catalog),
      hasData: catalog.hasData && (cachedLogs !== undefined || logs.length > 0),
    },
    catalog: catalog.data,
    logs,
    isPartial: !list.hasData,
  };
}
