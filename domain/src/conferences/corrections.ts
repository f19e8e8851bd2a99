import { ApiError } from '../common';
import type { Attendance } from './attendanceSchemas';
import { getScanWindowStatus, SCAN_LEAD_MINUTES } from './scans';
import type { Conference } from './schemas';

export function canMarkPresent(conference: Conference, now: Date): boolean {
  return getScanWindowStatus(conference, now) !== 'not_open';
}

/** Builds the record of a trainee whom the coordinator marks present. */
export function createManualAttendance(
  { id, userId }: Pick<Attendance, 'id' | 'userId'>,
  conference: Conference,
  now: Date,
): Attendance {
  if (!canMarkPresent(conference, now)) {
    throw new ApiError(
      422,
      'conference_not_open',
      `Attendance opens ${SCAN_LEAD_MINUTES} minutes before the conference starts.`,
    );
  }
  return {
    id,
    userId,
    conferenceId: conference.id,
    scannedAt: conference.start,
    receivedAt: now.toISOString(),
    source: 'manual',
    syncedLate: false,
  };
}
