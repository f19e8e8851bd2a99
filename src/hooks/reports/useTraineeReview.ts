import type { TraineeReview } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { TRAINEE_REVIEW_QUERY_KEY } from '../../services/reports/reportQueries';
import type { ReviewParams } from '../../types/reports';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

export function useTraineeReview({
  traineeId,
  range,
}: ReviewParams): ApiQuery<TraineeReview> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: [...TRAINEE_REVIEW_QUERY_KEY, traineeId, range],
    queryFn: () => api.reports.getReview(traineeId, range),
    ...MEMORY_ONLY,
  });
}
