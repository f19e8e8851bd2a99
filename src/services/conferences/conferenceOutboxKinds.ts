import type { ScanRequest } from '@wardtally/domain';
import type { OutboxKind } from '../outbox/types';
import {
  ATTENDANCE_QUERY_KEY,
  cacheCompletedScan,
  type CompletedScan,
} from './conferenceQueries';

export const scanKind: OutboxKind<ScanRequest, CompletedScan> = {
  name: 'attendance.scan',
  queryKey: ATTENDANCE_QUERY_KEY,
  sendItem: async (api, { records, payload }, metadata) => ({
    ...(await api.conferences.recordScan(payload, metadata)),
    scanId: records[0].id,
  }),
  updateCache: cacheCompletedScan,
  describeItem: () => ({
    title: 'Conference scan',
    detail: 'A scan must reach the server within 24 hours.',
  }),
};

export const CONFERENCE_OUTBOX_KINDS: OutboxKind[] = [scanKind];
