import {
  formatCount,
  type BatchApprovalResult,
  type BatchStatus,
  type Catalog,
  type HourEntry,
  type HourFields,
  type HourStatusAction,
} from '@wardtally/domain';
import { HOUR_TYPE_LABELS } from '../../types/hours';
import { getLocationName } from '../catalog';
import { formatShortDate, formatTimeRange } from '../format';
import { buildRequest } from '../outbox/items';
import type { OutboxKind } from '../outbox/types';
import { changeLeaveKind, saveExplanationKind } from './dutyOutboxKinds';
import {
  HOURS_QUERY_KEY,
  removeCachedEntry,
  upsertCachedEntry,
} from './hourQueries';

interface StatusPayload {
  action: HourStatusAction;
  /** Not sent; describes the item after the cache is cleared. */
  fields: HourFields;
}

interface BatchPayload {
  status: BatchStatus;
  fieldsById: Record<string, HourFields>;
}

const ACTION_TITLES: Record<HourStatusAction, string> = {
  approve: 'Approval of hours',
  'did-not-work': 'Shift not worked',
  'undo-did-not-work': 'Shift worked after all',
};

export function describeHourFields(
  fields: HourFields,
  catalog: Catalog | undefined,
): string {
  return [
    formatShortDate(fields.date),
    formatTimeRange(fields),
    getLocationName(catalog, fields.locationId),
    HOUR_TYPE_LABELS[fields.type],
  ].join(' · ');
}

const singleEntryDefaults = {
  queryKey: HOURS_QUERY_KEY,
  updateCache: upsertCachedEntry,
  listSavedRecords: entry => [entry],
  getEditRoute: ({ records }) => ({
    name: 'HourEntry',
    params: { entryId: records[0].id },
  }),
} satisfies Partial<OutboxKind<unknown, HourEntry>>;

export const createEntryKind: OutboxKind<HourFields, HourEntry> = {
  ...singleEntryDefaults,
  name: 'hours.create',
  sendItem: (api, { records, payload }, metadata) =>
    api.hours.createEntry({ id: records[0].id, ...payload }, metadata),
  describeItem: (fields, catalog) => ({
    title: 'New hours',
    detail: describeHourFields(fields, catalog),
  }),
};

export const updateEntryKind: OutboxKind<HourFields, HourEntry> = {
  ...singleEntryDefaults,
  name: 'hours.update',
  sendItem: (api, { records, payload }, metadata) =>
    api.hours.updateEntry(records[0], payload, metadata),
  describeItem: (fields, catalog) => ({
    title: 'Change to hours',
    detail: describeHourFields(fields, catalog),
  }),
};

export const deleteEntryKind: OutboxKind<HourFields, HourEntry> = {
  name: 'hours.delete',
  queryKey: HOURS_QUERY_KEY,
  sendItem: (api, { records }, metadata) =>
    api.hours.deleteEntry(records[0], metadata),
  updateCache: removeCachedEntry,
  describeItem: (fields, catalog) => ({
    title: 'Deletion of hours',
    detail: describeHourFields(fields, catalog),
  }),
  getEditRoute: singleEntryDefaults.getEditRoute,
};

export const changeStatusKind: OutboxKind<StatusPayload, HourEntry> = {
  ...singleEntryDefaults,
  name: 'hours.changeStatus',
  sendItem: (api, { records, payload }, metadata) =>
    api.hours.changeStatus(records[0], payload.action, metadata),
  describeItem: ({ action, fields }, catalog) => ({
    title: ACTION_TITLES[action],
    detail: describeHourFields(fields, catalog),
  }),
};

export const approveBatchKind: OutboxKind<BatchPayload, BatchApprovalResult> = {
  name: 'hours.approveBatch',
  queryKey: HOURS_QUERY_KEY,
  sendItem: (api, { records, payload }, metadata) =>
    api.hours.approveEntries(records, payload.status, metadata),
  updateCache: (queryClient, { approved }) =>
    approved.forEach(entry => upsertCachedEntry(queryClient, entry)),
  listSavedRecords: ({ approved }) => approved,
  listRejectedRequests: ({ failed }, { fieldsById }) =>
    failed.map(({ error, ...record }) => ({
      ...buildRequest(changeStatusKind, [record], {
        action: 'approve',
        fields: fieldsById[record.id],
      }),
      failure: { ...error, status: 422 },
    })),
  describeItem: ({ fieldsById }, catalog) => {
    const lines = Object.values(fieldsById).map(fields =>
      describeHourFields(fields, catalog),
    );
    return {
      title: `Approval of ${formatCount(lines.length, 'entry', 'entries')}`,
      detail: lines.join('\n'),
    };
  },
};

export const HOUR_OUTBOX_KINDS: OutboxKind[] = [
  createEntryKind,
  updateEntryKind,
  deleteEntryKind,
  changeStatusKind,
  approveBatchKind,
  changeLeaveKind,
  saveExplanationKind,
];
