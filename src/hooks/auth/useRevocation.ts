import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Api } from '../../services/api';
import type { WriteMetadata } from '../../services/api/types';
import { showSuccessToast } from '../../services/toast';
import { useDisclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';

interface RevocationTarget {
  id: string;
  deviceName: string;
}

interface RevocationOptions {
  send(api: Api, id: string, metadata: WriteMetadata): Promise<unknown>;
  queryKey: QueryKey;
  successMessage: string;
}

export interface Revocation {
  /** Stays set after the dialog closes, so that its text does not flicker. */
  target?: RevocationTarget;
  error: Error | null;
  openDialog(target: RevocationTarget): void;
  dialogProps: {
    isVisible: boolean;
    isLoading: boolean;
    onConfirm(): void;
    onCancel(): void;
  };
}

/** Revokes a passkey or a session after the user confirms it in a dialog. */
export function useRevocation({
  send,
  queryKey,
  successMessage,
}: RevocationOptions): Revocation {
  const dialog = useDisclosure();
  const [target, setTarget] = useState<RevocationTarget>();
  const revoke = useOnlineWrite({
    send,
    queryKeys: [queryKey],
    onSuccess() {
      dialog.close();
      showSuccessToast(successMessage);
    },
  });

  return {
    target,
    error: revoke.error,
    openDialog(nextTarget) {
      revoke.clearError();
      setTarget(nextTarget);
      dialog.open();
    },
    dialogProps: {
      isVisible: dialog.isOpen,
      isLoading: revoke.isPending,
      onConfirm: () => target && revoke.run(target.id),
      onCancel: dialog.close,
    },
  };
}
