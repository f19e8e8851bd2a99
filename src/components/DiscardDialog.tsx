import type { ReactElement } from 'react';
import ConfirmDialog from './ConfirmDialog';

export interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export default function DiscardDialog(props: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      icon="pencil-off-outline"
      title="Leave without saving?"
      message="What you entered on this screen will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
