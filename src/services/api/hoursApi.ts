import {
  batchApprovalResultSchema,
  hourEntryPageSchema,
  hourEntrySchema,
  leaveChangeSchema,
  leaveDatePageSchema,
  violationExplanationSchema,
  violationPageSchema,
  type BatchApprovalResult,
  type BatchStatus,
  type HourEntry,
  type HourEntryQuery,
  type HourFields,
  type HourStatusAction,
  type LeaveChange,
  type NewHourEntry,
  type Page,
  type PageQuery,
  type RecordVersion,
  type ViolationExplanation,
  type ViolationRecord,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface HoursApi {
  listEntries(query: HourEntryQuery): Promise<Page<HourEntry>>;
  listViolations(query: PageQuery): Promise<Page<ViolationRecord>>;
  createEntry(entry: NewHourEntry, metadata: WriteMetadata): Promise<HourEntry>;
  updateEntry(
    record: RecordVersion,
    fields: HourFields,
    metadata: WriteMetadata,
  ): Promise<HourEntry>;
  deleteEntry(
    record: RecordVersion,
    metadata: WriteMetadata,
  ): Promise<HourEntry>;
  changeStatus(
    record: RecordVersion,
    action: HourStatusAction,
    metadata: WriteMetadata,
  ): Promise<HourEntry>;
  approveEntries(
    records: RecordVersion[],
    status: BatchStatus,
    metadata: WriteMetadata,
  ): Promise<BatchApprovalResult>;
  listLeaveDates(): Promise<Page<string>>;
  changeLeave(
    change: LeaveChange,
    metadata: WriteMetadata,
  ): Promise<LeaveChange>;
  saveExplanation(
    explanation: ViolationExplanation,
    metadata: WriteMetadata,
  ): Promise<ViolationExplanation>;
}

const BATCH_PATHS: Record<BatchStatus, string> = {
  pending: '/hour-entries/approve-all',
  scheduled: '/hour-entries/approve-scheduled',
};

export function createHoursApi(http: HttpClient): HoursApi {
  return {
    listEntries: query =>
      http.sendRequest('GET', '/hour-entries', hourEntryPageSchema, { query }),
    listViolations: query =>
      http.sendRequest('GET', '/violations', violationPageSchema, { query }),
    createEntry: (body, metadata) =>
      http.sendRequest('POST', '/hour-entries', hourEntrySchema, {
        body,
        metadata,
      }),
    updateEntry: ({ id, version }, fields, metadata) =>
      http.sendRequest('PUT', `/hour-entries/${id}`, hourEntrySchema, {
        body: { ...fields, version },
        metadata,
      }),
    deleteEntry: ({ id, version }, metadata) =>
      http.sendRequest('DELETE', `/hour-entries/${id}`, hourEntrySchema, {
        query: { version },
        metadata,
      }),
    changeStatus: ({ id, version }, action, metadata) =>
      http.sendRequest(
        'POST',
        `/hour-entries/${id}/${action}`,
        hourEntrySchema,
        { body: { version }, metadata },
      ),
    approveEntries: (entries, status, metadata) =>
      http.sendRequest('POST', BATCH_PATHS[status], batchApprovalResultSchema, {
        body: { entries },
        metadata,
      }),
    listLeaveDates: () =>
      http.sendRequest('GET', '/leave-days', leaveDatePageSchema),
    changeLeave: (body, metadata) =>
      http.sendRequest('PUT', '/leave-days', leaveChangeSchema, {
        body,
        metadata,
      }),
    saveExplanation: (body, metadata) =>
      http.sendRequest(
        'PUT',
        '/violations/explanation',
        violationExplanationSchema,
        { body, metadata },
      ),
  };
}
