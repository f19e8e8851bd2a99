import { listLinks } from '../../config/screens';
import { showErrorToast } from '../../services/toast';
import type { NamedLink, PendingCounts } from '../../types/screenDefinition';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePendingCounts } from '../usePendingCounts';
import { useSession } from '../useSession';

export interface HomeData {
  tiles: NamedLink[];
  pendingCounts: PendingCounts;
  refresh: AsyncAction;
}

export function useHome(): HomeData {
  const { user, outbox, queryClient } = useSession();
  const refresh = useAsyncAction(async () => {
    outbox.syncNow();
    await queryClient.invalidateQueries(undefined, { throwOnError: true });
  }, showErrorToast);

  return {
    tiles: listLinks(user.role).filter(link => link.tileColor),
    pendingCounts: usePendingCounts(),
    refresh,
  };
}
