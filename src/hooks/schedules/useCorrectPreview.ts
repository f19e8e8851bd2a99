import type { ScheduleCorrection } from '@wardtally/domain';
import { cachePreview } from '../../services/schedules/scheduleQueries';
import type { AsyncAction } from '../useAsyncAction';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

export function useCorrectPreview(
  previewId: string,
  onCorrected?: () => void,
): AsyncAction<[ScheduleCorrection]> {
  const { queryClient } = useSession();
  return useOnlineWrite({
    send: (api, correction: ScheduleCorrection, metadata) =>
      api.schedules.correctPreview(previewId, correction, metadata),
    queryKeys: [],
    onSuccess(preview) {
      cachePreview(queryClient, preview);
      onCorrected?.();
    },
  });
}
