import type { PendingCounts } from '../../types/screenDefinition';
import { useAttendanceQuery } from '../scan/useAttendanceHistory';
import { useConferenceList } from './useConferenceList';

/** Conferences have no pending work, so this only keeps their lists cached. */
export function useConferencePendingCounts(): PendingCounts {
  useAttendanceQuery();
  useConferenceList('upcoming');
  return {};
}
