import { useCallback, useState } from 'react';
import type { Api } from '../../services/api';
import type { WriteMetadata } from '../../services/api/types';
import { EVALUATIONS_QUERY_KEY } from '../../services/evaluations/evaluationQueries';
import { showSuccessToast } from '../../services/toast';
import type { OutstandingCommand } from '../../types/evaluations';
import type { AsyncAction } from '../useAsyncAction';
import { useDisclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';

const SUCCESS_MESSAGES = { remind: 'Reminder sent', withdraw: 'Withdrawn' };

export interface CommandConfirmation {
  /** Kept after the dialog closes, so that its text stays while it fades out. */
  command: OutstandingCommand | undefined;
  isOpen: boolean;
  openDialog(command: OutstandingCommand): void;
  closeDialog(): void;
  write: AsyncAction<[OutstandingCommand]>;
}

function sendCommand(
  { evaluations }: Api,
  { action, row }: OutstandingCommand,
  metadata: WriteMetadata,
): Promise<unknown> {
  const calls = {
    assignment: {
      remind: evaluations.remindAssignment,
      withdraw: evaluations.withdrawAssignment,
    },
    evaluation: {
      remind: evaluations.remindEvaluation,
      withdraw: evaluations.withdrawEvaluation,
    },
  };
  return calls[row.kind][action](row.id, metadata);
}

export function useOutstandingCommand(): CommandConfirmation {
  const [command, setCommand] = useState<OutstandingCommand>();
  const { isOpen, open, close } = useDisclosure();
  const write = useOnlineWrite({
    send: sendCommand,
    queryKeys: [EVALUATIONS_QUERY_KEY],
    onSuccess(_result, { action }) {
      close();
      showSuccessToast(SUCCESS_MESSAGES[action]);
    },
  });

  const openDialog = useCallback(
    (nextCommand: OutstandingCommand) => {
      setCommand(nextCommand);
      open();
    },
    [open],
  );

  function closeDialog(): void {
    close();
    write.clearError();
  }

  return { command, isOpen, openDialog, closeDialog, write };
}
