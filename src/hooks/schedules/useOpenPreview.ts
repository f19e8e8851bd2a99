import type { SchedulePreview } from '@wardtally/domain';
import { cachePreview } from '../../services/schedules/scheduleQueries';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

export function useOpenPreview(): (
  preview: SchedulePreview,
  fileName?: string,
) => void {
  const { queryClient } = useSession();
  const navigation = useAppNavigation();
  return (preview, fileName) => {
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) {
      cachePreview(queryClient, preview);
      navigation.navigate('SchedulePreview', {
        previewId: preview.id,
        fileName,
      });
    }
  };
}
