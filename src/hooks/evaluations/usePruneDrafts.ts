import { useEffect } from 'react';
import { buildEvaluationListQuery } from '../../services/evaluations/evaluationQueries';
import { showErrorToast } from '../../services/toast';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

/** Deletes drafts of evaluations that were withdrawn or completed elsewhere. */
export function usePruneDrafts(enabled: boolean): void {
  const { api, drafts } = useSession();
  const { items, hasData } = usePagedQuery({
    ...buildEvaluationListQuery(api, 'todo'),
    enabled,
  });
  // A queued request is not in the server's list yet.
  const isSynced = useOutboxItems().length === 0;

  useEffect(() => {
    if (hasData && isSynced) {
      drafts.deleteDraftsExcept(items).catch(showErrorToast);
    }
  }, [drafts, hasData, isSynced, items]);
}
