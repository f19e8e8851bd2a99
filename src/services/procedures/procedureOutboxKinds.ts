// The payload is the whole log as the server is expected to store it, so that a
// queued log can be shown and edited without the cache.
import { pickProcedureLogInput, type ProcedureLog } from '@wardtally/domain';
import { isItemOfKind } from '../outbox/items';
import type { OutboxItem, OutboxKind } from '../outbox/types';
import { describeLog } from './logDescriptions';
import { LOGS_QUERY_KEY, upsertCachedLogs } from './logQueries';

type LogKind = OutboxKind<ProcedureLog, ProcedureLog>;

const logKindDefaults = {
  queryKey: LOGS_QUERY_KEY,
  updateCache: (queryClient, log) => upsertCachedLogs(queryClient, [log]),
  listSavedRecords: log => [log],
  getEditRoute: ({ payload }) => ({
    name: 'ProcedureLog',
    params: { logId: payload.id },
  }),
} satisfies Partial<LogKind>;

export const createLogKind: LogKind = {
  ...logKindDefaults,
  name: 'procedures.create',
  sendItem: (api, { payload: log }, metadata) =>
    api.procedures.createLog(
      {
        ...pickProcedureLogInput(log),
        id: log.id,
        fieldsVersion: log.fieldsVersion,
      },
      metadata,
    ),
  describeItem: (log, catalog) => ({
    title: 'New procedure log',
    detail: describeLog(log, catalog),
  }),
};

export const updateLogKind: LogKind = {
  ...logKindDefaults,
  name: 'procedures.update',
  sendItem: (api, { records, payload: log }, metadata) =>
    api.procedures.updateLog(records[0], pickProcedureLogInput(log), metadata),
  describeItem: (log, catalog) => ({
    title: 'Change to a procedure log',
    detail: describeLog(log, catalog),
  }),
};

export const PROCEDURE_OUTBOX_KINDS: OutboxKind[] = [
  createLogKind,
  updateLogKind,
];

/** Returns `logs` as the trainee last left them, including queued new ones. */
export function overlayQueuedLogs(
  logs: readonly ProcedureLog[],
  items: readonly OutboxItem[],
): ProcedureLog[] {
  const logsById = new Map(logs.map(log => [log.id, log]));
  for (const item of items) {
    if (
      isItemOfKind(item, createLogKind) ||
      isItemOfKind(item, updateLogKind)
    ) {
      logsById.set(item.payload.id, item.payload);
    }
  }
  return [...logsById.values()];
}
