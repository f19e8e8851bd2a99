import type { EvaluationSubjectQuery, Person } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { EVALUATIONS_QUERY_KEY } from '../../services/evaluations/evaluationQueries';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

/** The trainees that a faculty member can pick. Disabled for other roles. */
export function useEvaluationSubjects(
  query: EvaluationSubjectQuery,
): ApiQuery<Person[]> {
  const { api, user } = useSession();
  return useApiQuery({
    queryKey: [...EVALUATIONS_QUERY_KEY, 'subjects', query],
    queryFn: async () => (await api.evaluations.listSubjects(query)).items,
    enabled: user.role === 'faculty',
    ...(query.search !== undefined && MEMORY_ONLY),
  });
}
