import {
  formatCount,
  listMissingStarterEpas,
  type Epa,
  type Page,
} from '@wardtally/domain';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { showSuccessToast } from '../../services/toast';
import type { LoadState } from '../../types/loadState';
import type { AsyncAction } from '../useAsyncAction';
import { useCatalog } from '../useCatalog';
import { useOnlineWrite } from '../useOnlineWrite';

export interface EpasData {
  loadState: LoadState;
  /** Retired activities come last. */
  epas: Epa[];
  missingStarterCount: number;
  addStarters: AsyncAction<[void]>;
}

export function useEpas(): EpasData {
  const catalog = useCatalog();
  const epas = catalog.data?.epas ?? [];
  const addStarters = useOnlineWrite<void, Page<Epa>>({
    send: (api, _input, metadata) => api.observations.addStarterEpas(metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess: ({ items }) =>
      showSuccessToast(
        `${formatCount(items.length, 'activity', 'activities')} added`,
      ),
  });
  return {
    loadState: catalog,
    epas: [
      ...epas.filter(epa => !epa.retired),
      ...epas.filter(epa => epa.retired),
    ],
    missingStarterCount: listMissingStarterEpas(epas).length,
    addStarters,
  };
}
