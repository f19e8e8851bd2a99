import { isRejected, listWithDependents } from '../../services/outbox/items';
import { getOutboxKind } from '../../services/outbox/kinds';
import type { OutboxItem } from '../../services/outbox/types';
import { showErrorToast } from '../../services/toast';
import { useOpenRoute } from '../useAppNavigation';
import { useOutboxItems } from '../useOutboxItems';
import { useSession } from '../useSession';

export interface FailedItemActions {
  editItem?(): void;
  retryItem?(): void;
  discardItem(): void;
  /** The number of later items that are discarded with this one. */
  dependentCount: number;
}

export function useFailedItem(
  item: OutboxItem,
  onResolved?: () => void,
): FailedItemActions {
  const { outbox } = useSession();
  const items = useOutboxItems();
  const openRoute = useOpenRoute();
  const editRoute = getOutboxKind(item.kind).getEditRoute?.(item);

  return {
    editItem:
      isRejected(item) && editRoute ? () => openRoute(editRoute) : undefined,
    retryItem: isRejected(item)
      ? undefined
      : () => outbox.retryItem(item.id).then(onResolved, showErrorToast),
    discardItem: () =>
      outbox.discardItem(item.id).then(onResolved, showErrorToast),
    dependentCount:
      listWithDependents(items, ({ id }) => id === item.id).length - 1,
  };
}
