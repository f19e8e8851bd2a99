import { zodResolver } from '@hookform/resolvers/zod';
import {
  logRejectionSchema,
  type LogRejection,
  type ProcedureLog,
} from '@wardtally/domain';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import {
  LOGS_QUERY_KEY,
  upsertCachedLogs,
} from '../../services/procedures/logQueries';
import { showSuccessToast } from '../../services/toast';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useDisclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

export interface LogRejectionForm {
  /** Stays set after the sheet closes, for its animation. */
  log: ProcedureLog | undefined;
  isOpen: boolean;
  open(log: ProcedureLog): void;
  close(): void;
  control: Control<LogRejection>;
  submit(): void;
  isPending: boolean;
  error: Error | null;
  discardGuard: DiscardGuard;
}

export function useLogRejection(
  pendingLogs: readonly ProcedureLog[],
): LogRejectionForm {
  const { queryClient } = useSession();
  const sheet = useDisclosure();
  const [log, setLog] = useState<ProcedureLog>();
  const form = useForm<LogRejection>({
    defaultValues: { reason: '' },
    resolver: zodResolver(logRejectionSchema),
  });
  const hasReason = useWatch({
    control: form.control,
    compute: ({ reason }) => reason.trim() !== '',
  });
  const discardGuard = useDiscardGuard(
    hasReason && pendingLogs.some(({ id }) => id === log?.id),
  );

  const write = useOnlineWrite({
    send: (
      api,
      { id, ...rejection }: LogRejection & { id: string },
      metadata,
    ) => api.procedures.rejectLog(id, rejection, metadata),
    queryKeys: [LOGS_QUERY_KEY],
    onSuccess(rejectedLog) {
      upsertCachedLogs(queryClient, [rejectedLog]);
      sheet.close();
      form.reset({ reason: '' });
      showSuccessToast(`Returned to ${rejectedLog.traineeName}`);
    },
  });

  return {
    log,
    isOpen: sheet.isOpen,
    open(nextLog) {
      // Reopening the same log restores the reason that was typed for it.
      const reason = nextLog.id === log?.id ? form.getValues('reason') : '';
      form.reset({ reason, version: nextLog.version });
      write.clearError();
      setLog(nextLog);
      sheet.open();
    },
    close: sheet.close,
    control: form.control,
    submit: form.handleSubmit(
      rejection => log && write.run({ id: log.id, ...rejection }),
    ),
    isPending: write.isPending,
    error: write.error,
    discardGuard,
  };
}
