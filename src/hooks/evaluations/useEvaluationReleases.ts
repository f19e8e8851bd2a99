import type { EvaluationRelease } from '@wardtally/domain';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { EVALUATIONS_QUERY_KEY } from '../../services/evaluations/evaluationQueries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';
import type { EvaluationListOptions } from './useEvaluationList';

export function useEvaluationReleases({
  subjectId,
  enabled,
}: EvaluationListOptions): PagedQuery<EvaluationRelease> {
  const { api } = useSession();
  return usePagedQuery({
    ...buildPagedQuery(
      [...EVALUATIONS_QUERY_KEY, 'releases', subjectId ?? null],
      ({ cursor }) => api.evaluations.listReleases({ subjectId, cursor }),
    ),
    ...(subjectId !== undefined && MEMORY_ONLY),
    enabled,
  });
}
