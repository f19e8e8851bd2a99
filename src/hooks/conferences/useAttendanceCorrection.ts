import {
  attendanceCorrectionSchema,
  type AttendanceCorrection,
  type ConferenceRosterEntry,
} from '@wardtally/domain';
import { CONFERENCES_QUERY_KEY } from '../../services/conferences/conferenceQueries';
import { showSuccessToast } from '../../services/toast';
import { useReasonForm, type ReasonForm } from '../forms/useReasonForm';

function getAction(
  entry: ConferenceRosterEntry,
): AttendanceCorrection['action'] {
  return entry.attendance ? 'remove' : 'add';
}

function getDraftKey(entry: ConferenceRosterEntry): string {
  return `${entry.userId}:${getAction(entry)}`;
}

/** Marks an absent trainee present, or removes the record of a present one. */
export function useAttendanceCorrection(
  conferenceId: string,
  entries: readonly ConferenceRosterEntry[],
): ReasonForm<ConferenceRosterEntry> {
  return useReasonForm({
    items: entries,
    getDraftKey,
    reasonSchema: attendanceCorrectionSchema.shape.reason,
    send: (api, { item, reason }, metadata) =>
      api.conferences.correctAttendance(
        conferenceId,
        { userId: item.userId, action: getAction(item), reason },
        metadata,
      ),
    queryKeys: [CONFERENCES_QUERY_KEY],
    onSuccess: (_result, entry) =>
      showSuccessToast(entry.attendance ? 'Record removed' : 'Marked present'),
  });
}
