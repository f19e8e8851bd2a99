import { formatCount } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import { useFailedItem } from '../../hooks/settings/useFailedItem';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { OutboxItem } from '../../services/outbox/types';

interface FailedItemNoticeProps {
  item: OutboxItem;
  /** Omit inside the item's own form. */
  hasEditButton?: boolean;
  /** Called after the item is retried or discarded. */
  onResolved?(): void;
}

/** Shows why an outbox item failed, with Edit or Retry, and Discard. */
export default function FailedItemNotice({
  item,
  hasEditButton,
  onResolved,
}: FailedItemNoticeProps): ReactElement | null {
  const { editItem, retryItem, discardItem, dependentCount } = useFailedItem(
    item,
    onResolved,
  );
  const dialog = useDisclosure();
  if (!item.failure) {
    return null;
  }

  const dependentsNote =
    dependentCount > 0
      ? `, with ${formatCount(dependentCount, 'later change')} to the same record`
      : '';
  return (
    <Notice tone="problem" message={item.failure.message}>
      <ButtonRow>
        {hasEditButton && editItem && (
          <Button
            label="Edit"
            variant="secondary"
            isCompact
            onPress={editItem}
          />
        )}
        {retryItem && (
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            onPress={retryItem}
          />
        )}
        <Button
          label="Discard"
          variant="dangerOutline"
          isCompact
          onPress={dialog.open}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="trash-can-outline"
        title="Discard this item?"
        message={`It will be removed from this phone and never sent${dependentsNote}.`}
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardItem}
        onCancel={dialog.close}
      />
    </Notice>
  );
}
