import { useMemo } from 'react';
import { EPA_PROGRESS_QUERY_KEY } from '../../services/observations/observationQueries';
import { buildProgressRows } from '../../services/observations/overlayObservations';
import type { LoadState } from '../../types/loadState';
import type { EpaProgressRow } from '../../types/observations';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import { useCatalog } from '../useCatalog';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export interface EpaProgressData {
  loadState: LoadState;
  rows: EpaProgressRow[];
}

export function useEpaProgress(): EpaProgressData {
  const { api, user } = useSession();
  const items = useOutboxItems();
  const catalog = useCatalog();
  const progress = useApiQuery({
    queryKey: EPA_PROGRESS_QUERY_KEY,
    queryFn: async () => (await api.observations.listProgress()).items,
    enabled: user.role === 'gme',
  });

  const rows = useMemo(
    () =>
      buildProgressRows(catalog.data?.epas ?? [], progress.data ?? [], items),
    [catalog.data, progress.data, items],
  );
  return { rows, loadState: combineLoadStates(progress, catalog) };
}
