import type { SchedulePreview } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { getPreviewQueryKey } from '../../services/schedules/scheduleQueries';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

export function useSchedulePreview(
  previewId: string,
): ApiQuery<SchedulePreview> {
  const { api } = useSession();
  return useApiQuery({
    ...MEMORY_ONLY,
    queryKey: getPreviewQueryKey(previewId),
    queryFn: () => api.schedules.getPreview(previewId),
    // The request that created the preview has already cached it.
    staleTime: Infinity,
  });
}
