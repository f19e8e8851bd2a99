import { showErrorToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useSession } from '../useSession';

export function useRefreshAll(): AsyncAction {
  const { outbox, queryClient } = useSession();
  return useAsyncAction(async () => {
    outbox.syncNow();
    await queryClient.invalidateQueries(undefined, { throwOnError: true });
  }, showErrorToast);
}
