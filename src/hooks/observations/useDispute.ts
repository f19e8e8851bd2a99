import {
  cacheObservation,
  OBSERVATIONS_QUERY_KEY,
} from '../../services/observations/observationQueries';
import type { AsyncAction } from '../useAsyncAction';
import { useDisclosure, type Disclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

export interface Dispute {
  dialog: Disclosure;
  submit: AsyncAction<[observationId: string]>;
}

export function useDispute(): Dispute {
  const { queryClient } = useSession();
  const dialog = useDisclosure();
  const submit = useOnlineWrite({
    send: (api, observationId: string, metadata) =>
      api.observations.disputeObservation(observationId, metadata),
    queryKeys: [OBSERVATIONS_QUERY_KEY],
    onSuccess(observation) {
      dialog.close();
      cacheObservation(queryClient, observation);
    },
  });

  function openDialog(): void {
    submit.clearError();
    dialog.open();
  }

  return { dialog: { ...dialog, open: openDialog }, submit };
}
