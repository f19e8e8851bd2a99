import type { HourHistoryEvent } from '@wardtally/domain';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { HOUR_HISTORY_QUERY_KEY } from '../../services/reports/reportQueries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export function useHourHistory(
  traineeId: string,
): PagedQuery<HourHistoryEvent> {
  const { api } = useSession();
  return usePagedQuery({
    ...buildPagedQuery([...HOUR_HISTORY_QUERY_KEY, traineeId], query =>
      api.reports.listHourHistory(traineeId, query),
    ),
    ...MEMORY_ONLY,
  });
}
