import type { QueryClient } from '@tanstack/react-query';
import type { AttendanceRecord, ScanResult } from '@wardtally/domain';
import {
  listPagedItems,
  updateFirstPage,
  type PagedData,
} from '../cache/pagedQuery';

export const CONFERENCES_QUERY_KEY = ['conferences'];
export const CONFERENCE_LIST_QUERY_KEY = ['conferences', 'list'];
export const ROSTER_QUERY_KEY = ['conferences', 'roster'];
export const CODE_QUERY_KEY = ['conferences', 'code'];
export const ATTENDANCE_QUERY_KEY = ['attendance'];
/** Never fetched. The outbox writes it, and the Scan screen observes it. */
export const LAST_SCAN_QUERY_KEY = ['lastScan'];

export interface CompletedScan extends ScanResult {
  /** The id under which the scan was queued. */
  scanId: string;
}

function prependRecord(
  data: PagedData<AttendanceRecord> | undefined,
  record: AttendanceRecord,
): PagedData<AttendanceRecord> | undefined {
  const isListed = listPagedItems(data).some(({ id }) => id === record.id);
  return isListed ? data : updateFirstPage(data, items => [record, ...items]);
}

export function cacheCompletedScan(
  queryClient: QueryClient,
  scan: CompletedScan,
): void {
  queryClient.setQueryData(LAST_SCAN_QUERY_KEY, scan);
  queryClient.setQueryData<PagedData<AttendanceRecord>>(
    ATTENDANCE_QUERY_KEY,
    data => prependRecord(data, scan.attendance),
  );
}
