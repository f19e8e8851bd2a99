import { getOutboxKind } from '../../services/outbox/kinds';
import type { ItemDescription, OutboxItem } from '../../services/outbox/types';
import { showErrorToast } from '../../services/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useCatalog } from '../useCatalog';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export interface PendingItem extends ItemDescription {
  item: OutboxItem;
}

export function usePendingItems(): {
  pendingItems: PendingItem[];
  syncNow: AsyncAction;
} {
  const { outbox } = useSession();
  const items = useOutboxItems();
  const catalog = useCatalog().data;

  const syncNow = useAsyncAction(async () => {
    await outbox.syncNow();
    const { retryError } = outbox.state.getState();
    if (retryError) {
      showErrorToast(retryError);
    }
  });

  const pendingItems = items.map(item => ({
    item,
    ...getOutboxKind(item.kind).describeItem(item.payload, catalog),
  }));
  return { pendingItems, syncNow };
}
