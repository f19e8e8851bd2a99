import {
  ApiError,
  formatCount,
  type BatchConfirmationResult,
  type ProcedureLog,
  type RecordVersion,
} from '@wardtally/domain';
import { useRef, useState } from 'react';
import {
  LOGS_QUERY_KEY,
  upsertCachedLogs,
} from '../../services/procedures/logQueries';
import { showSuccessToast } from '../../services/toast';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';

/** After a fast response, a double tap would confirm the card that moved up. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export interface LogConfirmation {
  selectedLogs: ProcedureLog[];
  setSelected(log: ProcedureLog, isSelected: boolean): void;
  confirmLogs(logs: readonly ProcedureLog[]): void;
  /** The ids of the logs whose confirmation is in progress. */
  pendingIds: string[];
  error: Error | null;
}

/** Includes the version, so that a log is deselected when the trainee edits it. */
function getSelectionKey({ id, version }: RecordVersion): string {
  return `${id}:${version}`;
}

function assertNoFailures({
  confirmed,
  failed,
}: BatchConfirmationResult): void {
  if (failed.length === 0) {
    return;
  }
  const { code, message } = failed[0].error;
  const totalCount = confirmed.length + failed.length;
  const batchMessage = `${confirmed.length} of ${totalCount} logs confirmed. The rest changed after you selected them.`;
  throw new ApiError(409, code, totalCount === 1 ? message : batchMessage);
}

export function useLogConfirmation(
  listedLogs: readonly ProcedureLog[],
): LogConfirmation {
  const { queryClient } = useSession();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const lastTapMs = useRef(0);

  const write = useOnlineWrite({
    send: (api, records: RecordVersion[], metadata) =>
      api.procedures.confirmLogs(records, metadata),
    queryKeys: [LOGS_QUERY_KEY],
    onSuccess(result) {
      upsertCachedLogs(queryClient, result.confirmed);
      assertNoFailures(result);
      showSuccessToast(
        `${formatCount(result.confirmed.length, 'log')} confirmed`,
      );
    },
  });

  return {
    selectedLogs: listedLogs.filter(log =>
      selectedKeys.includes(getSelectionKey(log)),
    ),
    setSelected(log, isSelected) {
      const key = getSelectionKey(log);
      setSelectedKeys(keys =>
        isSelected ? [...keys, key] : keys.filter(other => other !== key),
      );
    },
    confirmLogs(logs) {
      const intervalMs = Math.abs(Date.now() - lastTapMs.current);
      lastTapMs.current = Date.now();
      if (intervalMs >= DOUBLE_TAP_INTERVAL_MS) {
        setRequestedIds(logs.map(log => log.id));
        write.run(logs.map(({ id, version }) => ({ id, version })));
      }
    },
    pendingIds: write.isPending ? requestedIds : [],
    error: write.error,
  };
}
