import {
  ApiError,
  formatCount,
  getDateBounds,
  SCHEDULE_PREVIEW_OUTDATED,
  type SchedulePreview,
} from '@wardtally/domain';
import { countChanges } from '../../services/schedules/previewItems';
import {
  getPreviewQueryKey,
  SCHEDULE_SHIFTS_QUERY_KEY,
} from '../../services/schedules/scheduleQueries';
import { showSuccessToast } from '../../services/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { AsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

// The preview, and the form or import screen below it.
const PUBLISHING_SCREEN_COUNT = 2;

interface PublishPreview {
  /** Takes the checksum of the preview. */
  publish: AsyncAction<[string]>;
  discardGuard: DiscardGuard;
}

export function usePublishPreview({
  id,
  shifts,
  hasCorrections,
}: SchedulePreview): PublishPreview {
  const { queryClient } = useSession();
  const navigation = useAppNavigation();
  const discardGuard = useDiscardGuard(hasCorrections);

  function returnToSchedule(): void {
    const { routes, index } = navigation.getState();
    if (routes[index - PUBLISHING_SCREEN_COUNT].name === 'Schedules') {
      const changedDates = shifts
        .filter(({ change }) => change !== 'unchanged')
        .map(({ date }) => date);
      navigation.popTo('Schedules', { date: getDateBounds(changedDates).from });
    } else {
      navigation.pop(PUBLISHING_SCREEN_COUNT);
    }
  }

  const publish = useOnlineWrite({
    send: (api, checksum: string, metadata) =>
      api.schedules.publishPreview(id, checksum, metadata),
    queryKeys: [SCHEDULE_SHIFTS_QUERY_KEY],
    onSuccess(counts) {
      showSuccessToast(
        `${formatCount(countChanges(counts), 'change')} published`,
      );
      discardGuard.leaveScreen(returnToSchedule);
    },
    onError(error) {
      if (
        error instanceof ApiError &&
        error.code === SCHEDULE_PREVIEW_OUTDATED
      ) {
        queryClient.invalidateQueries({ queryKey: getPreviewQueryKey(id) });
      }
    },
  });
  return { publish, discardGuard };
}
