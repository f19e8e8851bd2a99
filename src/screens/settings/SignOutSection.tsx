import { formatCount } from '@wardtally/domain';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorNotice from '../../components/ErrorNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOutboxItems } from '../../hooks/useOutboxItems';
import { useSession, useSessionManager } from '../../hooks/useSession';

function getDialogMessage(unsentCount: number, draftCount: number): string {
  const draftNote =
    draftCount > 0
      ? ` This phone also keeps ${formatCount(draftCount, 'unfinished evaluation')} for you.`
      : '';
  const syncNote =
    unsentCount === 0
      ? 'Everything you submitted is synced. You will need a connection to sign in again.'
      : `You have ${formatCount(unsentCount, 'unsent item')}. Unsent work stays on this phone and is sent when you sign in again.`;
  return syncNote + draftNote;
}

export default function SignOutSection(): ReactElement {
  const manager = useSessionManager();
  const unsentCount = useOutboxItems().length;
  const draftCount = useStore(useSession().drafts.state, drafts => drafts.size);
  const dialog = useDisclosure();
  const [discardUnsent, setDiscardUnsent] = useState(false);
  const signOut = useAsyncAction(() => manager.signOut({ discardUnsent }));

  function openDialog(): void {
    setDiscardUnsent(false);
    dialog.open();
  }

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="dangerOutline"
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={dialog.isOpen}
        icon="logout"
        title="Sign out?"
        message={getDialogMessage(unsentCount, draftCount)}
        confirmLabel="Sign out"
        isDestructive={discardUnsent}
        isLoading={signOut.isPending}
        onConfirm={signOut.run}
        onCancel={dialog.close}
      >
        {unsentCount + draftCount > 0 && (
          <Checkbox
            label="Discard unsent work instead"
            isChecked={discardUnsent}
            onChange={setDiscardUnsent}
          />
        )}
        <ErrorNotice error={signOut.error} />
      </ConfirmDialog>
    </>
  );
}
