import { logRejectionSchema, type ProcedureLog } from '@wardtally/domain';
import {
  LOGS_QUERY_KEY,
  upsertCachedLogs,
} from '../../services/procedures/logQueries';
import { showSuccessToast } from '../../services/toast';
import { useReasonForm, type ReasonForm } from '../forms/useReasonForm';
import { useSession } from '../useSession';

export function useLogRejection(
  pendingLogs: readonly ProcedureLog[],
): ReasonForm<ProcedureLog> {
  const { queryClient } = useSession();
  return useReasonForm({
    items: pendingLogs,
    getDraftKey: log => log.id,
    reasonSchema: logRejectionSchema.shape.reason,
    send: (api, { item: { id, version }, reason }, metadata) =>
      api.procedures.rejectLog(id, { version, reason }, metadata),
    queryKeys: [LOGS_QUERY_KEY],
    onSuccess(rejectedLog) {
      upsertCachedLogs(queryClient, [rejectedLog]);
      showSuccessToast(`Returned to ${rejectedLog.traineeName}`);
    },
  });
}
