import type { EvaluationView } from '@wardtally/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getDraftKey } from '../../services/evaluations/DraftStore';
import {
  buildEvaluationListQuery,
  mergeEvaluations,
} from '../../services/evaluations/evaluationQueries';
import {
  listQueuedEvaluations,
  listWithdrawnIds,
} from '../../services/evaluations/overlayEvaluations';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { getSyncState } from '../../services/outbox/items';
import type { EvaluationRow } from '../../types/evaluations';
import type { LoadState } from '../../types/loadState';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export interface EvaluationList {
  loadState: LoadState;
  rows: EvaluationRow[];
}

export interface EvaluationListOptions {
  subjectId?: string;
  enabled?: boolean;
}

/** Returns a cached view with the queued requests and completions applied. */
export function useEvaluationList(
  view: EvaluationView,
  { subjectId, enabled }: EvaluationListOptions = {},
): EvaluationList {
  const { api, user, drafts } = useSession();
  const outboxItems = useOutboxItems();
  // Only the keys, so that typing in a draft does not render the lists below it.
  const draftKeys = useStore(
    drafts.state,
    useShallow(state => [...state.keys()]),
  );
  const query = usePagedQuery({
    ...buildEvaluationListQuery(api, view, subjectId),
    ...(subjectId !== undefined && MEMORY_ONLY),
    enabled,
  });

  const rows = useMemo(() => {
    const queuedEvaluations = listQueuedEvaluations(outboxItems);
    const withdrawnIds = listWithdrawnIds(outboxItems);
    return mergeEvaluations(query.items, queuedEvaluations, view, user.id)
      .filter(({ id }) => !withdrawnIds.includes(id))
      .map(evaluation => ({
        evaluation,
        syncState: getSyncState(outboxItems, evaluation.id),
        hasDraft:
          evaluation.status === 'assigned' &&
          draftKeys.includes(getDraftKey(evaluation)),
      }));
  }, [query.items, outboxItems, draftKeys, view, user.id]);

  return {
    rows,
    loadState: { ...query, hasData: query.hasData || rows.length > 0 },
  };
}
