import type { EvaluationForm } from '@wardtally/domain';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

/** All forms of the program, including retired ones. For coordinators only. */
export function useEvaluationForms(): ApiQuery<EvaluationForm[]> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'evaluationForms'],
    queryFn: async () => (await api.evaluations.listForms()).items,
  });
}
