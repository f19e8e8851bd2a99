import type { Page, SignedInDevice } from '@wardtally/domain';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';
import { useRevocation, type Revocation } from './useRevocation';

const QUERY_KEY = ['signedInDevices'];

export interface DeviceSettings {
  query: ApiQuery<Page<SignedInDevice>>;
  revocation: Revocation;
}

export function useSignedInDevices(): DeviceSettings {
  const { api } = useSession();
  const query = useApiQuery({
    ...MEMORY_ONLY,
    queryKey: QUERY_KEY,
    queryFn: () => api.session.listDevices(),
  });
  const revocation = useRevocation({
    send: ({ session }, id, metadata) => session.signOutDevice(id, metadata),
    queryKey: QUERY_KEY,
    successMessage: 'Device signed out',
  });
  return { query, revocation };
}
