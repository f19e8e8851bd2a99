import { useMemo } from 'react';
import {
  buildPagedQuery,
  fetchAllPages,
} from '../../services/cache/pagedQuery';
import {
  OBSERVATION_HISTORY_QUERY_KEY,
  OPEN_OBSERVATIONS_QUERY_KEY,
} from '../../services/observations/observationQueries';
import { buildObservationRows } from '../../services/observations/overlayObservations';
import type { LoadState } from '../../types/loadState';
import type { ObservationRow } from '../../types/observations';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export interface ObservationsData {
  loadState: LoadState;
  /** The user's observations with queued changes applied, newest first. */
  rows: ObservationRow[];
}

export function useObservations(): ObservationsData {
  const { api, user } = useSession();
  const items = useOutboxItems();
  const isSupervisor = user.role === 'faculty';
  // Open requests are loaded whole, so that each can be completed offline.
  const openRequests = useApiQuery({
    queryKey: OPEN_OBSERVATIONS_QUERY_KEY,
    queryFn: () =>
      fetchAllPages(({ cursor }) =>
        api.observations.listObservations({ cursor, filter: 'open' }),
      ),
    enabled: isSupervisor,
  });
  const history = usePagedQuery({
    ...buildPagedQuery(OBSERVATION_HISTORY_QUERY_KEY, ({ cursor }) =>
      api.observations.listObservations({
        cursor,
        filter: isSupervisor ? 'closed' : undefined,
      }),
    ),
    enabled: isSupervisor || user.role === 'gme',
  });

  const rows = useMemo(
    () =>
      buildObservationRows(
        [...history.items, ...(openRequests.data ?? [])],
        items,
      ),
    [history.items, openRequests.data, items],
  );
  return {
    rows,
    loadState: isSupervisor
      ? combineLoadStates(openRequests, history)
      : history,
  };
}
