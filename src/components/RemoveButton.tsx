import type { ReactElement } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';

interface RemoveButtonProps {
  /** What is removed, such as "question 2". */
  itemLabel: string;
  /** The text that would be lost. A blank item is removed without a dialog. */
  itemText: string;
  isDisabled?: boolean;
  onRemove(): void;
}

/** Removes one item of a form's list. */
export default function RemoveButton({
  itemLabel,
  itemText,
  isDisabled,
  onRemove,
}: RemoveButtonProps): ReactElement {
  const dialog = useDisclosure();
  const text = itemText.trim();

  function confirmRemoval(): void {
    dialog.close();
    onRemove();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Remove ${itemLabel}`}
        isDisabled={isDisabled}
        onPress={text ? dialog.open : onRemove}
      />
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="trash-can-outline"
        title={`Remove ${itemLabel}?`}
        message={`“${text}”`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={dialog.close}
      />
    </>
  );
}
