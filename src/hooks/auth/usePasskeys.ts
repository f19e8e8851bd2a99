import type { Page, Passkey } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { showSuccessToast } from '../../services/toast';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useRevocation, type Revocation } from './useRevocation';

const QUERY_KEY = ['passkeys'];

export interface PasskeySettings {
  query: ApiQuery<Page<Passkey>>;
  isSupported: boolean;
  addPasskey: AsyncAction;
  revocation: Revocation;
}

export function usePasskeys(): PasskeySettings {
  const { api, queryClient } = useSession();
  const { passkeyAuthenticator, deviceName } = useServices();
  const query = useApiQuery({
    ...MEMORY_ONLY,
    queryKey: QUERY_KEY,
    queryFn: () => api.session.listPasskeys(),
  });

  // Not useOnlineWrite: a retry creates a new credential, so it is no repeat.
  const addPasskey = useAsyncAction(async () => {
    const options = await api.session.startPasskeyRegistration();
    const attestation = await passkeyAuthenticator.createPasskey(options);
    if (attestation) {
      await api.session
        .addPasskey({ deviceName, attestation })
        .finally(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY }));
      showSuccessToast('Passkey added');
    }
  });

  const revocation = useRevocation({
    send: ({ session }, id, metadata) => session.removePasskey(id, metadata),
    queryKey: QUERY_KEY,
    successMessage: 'Passkey removed',
  });

  return {
    query,
    isSupported: passkeyAuthenticator.isSupported(),
    addPasskey,
    revocation,
  };
}
