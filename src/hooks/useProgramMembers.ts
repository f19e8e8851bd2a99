import type { ProgramMember } from '@wardtally/domain';
import { CATALOG_QUERY_KEY } from '../services/catalog';
import { useApiQuery, type ApiQuery } from './useApiQuery';
import { useSession } from './useSession';

/** The active people of the program, by name. For coordinators only. */
export function useProgramMembers(): ApiQuery<ProgramMember[]> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'members'],
    queryFn: async () => (await api.catalog.listMembers()).items,
  });
}
