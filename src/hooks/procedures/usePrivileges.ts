import type { Privilege } from '@wardtally/domain';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

const PRIVILEGES_QUERY_KEY = ['privileges'];

export function usePrivileges(): ApiQuery<Privilege[]> {
  const { api, user } = useSession();
  return useApiQuery({
    queryKey: PRIVILEGES_QUERY_KEY,
    queryFn: async () => (await api.procedures.listPrivileges()).items,
    // Only other users change privileges, so no local write invalidates them.
    refetchOnMount: 'always',
    enabled: user.role === 'gme',
  });
}
