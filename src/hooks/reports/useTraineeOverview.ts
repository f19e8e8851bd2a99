import type { TraineeOverview } from '@wardtally/domain';
import { TRAINEE_OVERVIEW_QUERY_KEY } from '../../services/reports/reportQueries';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useSession } from '../useSession';

export function useTraineeOverview(): ApiQuery<TraineeOverview[]> {
  const { api } = useSession();
  useRefetchOnFocus(TRAINEE_OVERVIEW_QUERY_KEY);
  return useApiQuery({
    queryKey: TRAINEE_OVERVIEW_QUERY_KEY,
    queryFn: async () => (await api.reports.listOverview()).items,
  });
}
