import type { Ok, SetupStatus } from '@wardtally/domain';
import { SETUP_STATUS_QUERY_KEY } from '../../services/setup/setupQueries';
import { showSuccessToast } from '../../services/toast';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import type { AsyncAction } from '../useAsyncAction';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

export function useSetupStatus(): ApiQuery<SetupStatus> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: SETUP_STATUS_QUERY_KEY,
    queryFn: () => api.setup.getStatus(),
  });
}

export function useSkipOptionalSteps(): AsyncAction<[void]> {
  return useOnlineWrite<void, Ok>({
    send: (api, _input, metadata) => api.setup.skipOptionalSteps(metadata),
    queryKeys: [SETUP_STATUS_QUERY_KEY],
    onSuccess: () => showSuccessToast('You can set up the rest from the menu'),
  });
}
