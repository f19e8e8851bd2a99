import type { Catalog } from '@wardtally/domain';
import { CATALOG_QUERY_KEY, CATALOG_STALE_TIME_MS } from '../services/catalog';
import { useApiQuery, type ApiQuery } from './useApiQuery';
import { useSession } from './useSession';

export function useCatalog(): ApiQuery<Catalog> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => api.catalog.getCatalog(),
    staleTime: CATALOG_STALE_TIME_MS,
  });
}
