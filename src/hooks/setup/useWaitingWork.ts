import {
  formatCount,
  type WaitingItem,
  type WorkRedirection,
  type WorkRedirectionResult,
} from '@wardtally/domain';
import { useCallback, useState } from 'react';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { listObserverOptions } from '../../services/procedures/logOptions';
import { WAITING_WORK_QUERY_KEY } from '../../services/setup/setupQueries';
import { showSuccessToast } from '../../services/toast';
import type { SelectOption } from '../../types/display';
import type { LoadState } from '../../types/loadState';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import type { AsyncAction } from '../useAsyncAction';
import { useCatalog } from '../useCatalog';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

export interface WaitingWork {
  loadState: LoadState;
  items: WaitingItem[];
  selectedIds: string[];
  setItemSelected(id: string, isSelected: boolean): void;
  setAllSelected(isSelected: boolean): void;
  facultyOptions: SelectOption[];
  facultyId: string | undefined;
  setFacultyId(id: string): void;
  redirection: AsyncAction<[WorkRedirection]>;
  discardGuard: DiscardGuard;
}

function describeResult({
  redirectedCount,
  withdrawnCount,
}: WorkRedirectionResult): string {
  const summary = `${formatCount(redirectedCount, 'item')} redirected`;
  return withdrawnCount > 0
    ? `${summary}, ${formatCount(withdrawnCount, 'duplicate evaluation')} withdrawn`
    : summary;
}

export function useWaitingWork(assigneeId: string): WaitingWork {
  const { api } = useSession();
  const catalog = useCatalog();
  const waitingItems = useApiQuery({
    queryKey: [...WAITING_WORK_QUERY_KEY, assigneeId],
    queryFn: () => api.setup.listWaitingItems(assigneeId),
    ...MEMORY_ONLY,
  });
  const items = waitingItems.data?.items ?? [];
  const itemIds = items.map(({ id }) => id);

  // Items start selected, so the state holds the exceptions.
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const [facultyId, setFacultyId] = useState<string>();
  const hasInput = facultyId !== undefined || deselectedIds.length > 0;
  const discardGuard = useDiscardGuard(hasInput && items.length > 0);
  const setItemSelected = useCallback(
    (id: string, isSelected: boolean) =>
      setDeselectedIds(ids =>
        isSelected ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  const redirection = useOnlineWrite({
    send: ({ setup }, input: WorkRedirection, metadata) =>
      setup.redirectWaitingItems(assigneeId, input, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess(result) {
      showSuccessToast(describeResult(result));
      setDeselectedIds([]);
      setFacultyId(undefined);
    },
  });

  return {
    loadState: combineLoadStates(waitingItems, catalog),
    items,
    selectedIds: itemIds.filter(id => !deselectedIds.includes(id)),
    setItemSelected,
    setAllSelected: isSelected => setDeselectedIds(isSelected ? [] : itemIds),
    facultyOptions: catalog.data ? listObserverOptions(catalog.data) : [],
    facultyId,
    setFacultyId,
    redirection,
    discardGuard,
  };
}
