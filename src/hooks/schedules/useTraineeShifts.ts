import type { ScheduleShift } from '@wardtally/domain';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { SCHEDULE_SHIFTS_QUERY_KEY } from '../../services/schedules/scheduleQueries';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export function useTraineeShifts(
  userId: string,
  from: string,
): PagedQuery<ScheduleShift> {
  const { api } = useSession();
  return usePagedQuery({
    ...MEMORY_ONLY,
    ...buildPagedQuery(
      [...SCHEDULE_SHIFTS_QUERY_KEY, 'trainee', userId, from],
      page => api.schedules.listShifts({ userId, from, ...page }),
    ),
  });
}
