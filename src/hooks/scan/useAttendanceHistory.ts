import { isTrainee, type AttendanceRecord } from '@wardtally/domain';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { scanKind } from '../../services/conferences/conferenceOutboxKinds';
import { ATTENDANCE_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { isItemOfKind } from '../../services/outbox/items';
import type { OutboxItem } from '../../services/outbox/types';
import type { LoadState } from '../../types/loadState';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';

export interface AttendanceHistory {
  records: AttendanceRecord[];
  /** Newest first. */
  queuedScans: OutboxItem[];
  loadState: LoadState;
}

export function useAttendanceQuery(): PagedQuery<AttendanceRecord> {
  const { api, user } = useSession();
  return usePagedQuery({
    ...buildPagedQuery(ATTENDANCE_QUERY_KEY, query =>
      api.conferences.listAttendance(query),
    ),
    enabled: isTrainee(user),
  });
}

export function useAttendanceHistory(): AttendanceHistory {
  const query = useAttendanceQuery();
  const queuedScans = useOutboxItems()
    .filter(item => isItemOfKind(item, scanKind))
    .reverse();
  return {
    records: query.items,
    queuedScans,
    loadState: { ...query, hasData: query.hasData || queuedScans.length > 0 },
  };
}
