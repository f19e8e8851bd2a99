import { DAY_MS, MINUTE_MS } from '../common';
import type { TimeInterval } from '../hours';
import type { Attendance, ScanResult } from './attendanceSchemas';
import { createInvalidCodeError, getMinuteStamp } from './codes';
import type { ConferenceFields, ScanWindowStatus } from './schemas';

export const SCAN_LEAD_MINUTES = 30;
/** Up to this age, a queued scan is validated against the time it was made. */
export const MAX_SCAN_QUEUE_AGE_MS = DAY_MS;
const CODE_LIFETIME_MS = 2 * MINUTE_MS;

export interface ScannedConference extends ConferenceFields {
  id: string;
  deletedAt: string | null;
}

/** A scan whose format, HMAC and program have been checked. */
export interface VerifiedScan {
  userId: string;
  conference: ScannedConference;
  minuteStamp: number;
  scannedAt: Date;
  receivedAt: Date;
}

/** Both bounds of the window are inclusive. */
export function getScanWindowStatus(
  { start, end }: TimeInterval,
  time: Date,
): ScanWindowStatus {
  if (time.getTime() < Date.parse(start) - SCAN_LEAD_MINUTES * MINUTE_MS) {
    return 'not_open';
  }
  return time.getTime() <= Date.parse(end) ? 'open' : 'closed';
}

function isCodeExpired(minuteStamp: number, time: Date): boolean {
  return time.getTime() > minuteStamp * MINUTE_MS + CODE_LIFETIME_MS;
}

function getScanTimeError({
  conference,
  minuteStamp,
  scannedAt,
}: VerifiedScan): string | undefined {
  if (conference.deletedAt && scannedAt >= new Date(conference.deletedAt)) {
    return 'This conference was cancelled.';
  }
  const windowStatus = getScanWindowStatus(conference, scannedAt);
  if (windowStatus === 'not_open') {
    return `Scanning opens ${SCAN_LEAD_MINUTES} minutes before the conference starts.`;
  }
  if (windowStatus === 'closed') {
    return 'This conference has ended. If you attended, ask your coordinator to mark you present.';
  }
  if (minuteStamp > getMinuteStamp(scannedAt)) {
    return 'This code was not valid yet. Scan the one on the screen now.';
  }
  if (isCodeExpired(minuteStamp, scannedAt)) {
    return 'This code has expired. Scan the one on the screen now.';
  }
  return undefined;
}

/** Throws unless the scan was made in time. Check for a duplicate first. */
export function createScanAttendance(
  id: string,
  scan: VerifiedScan,
): Attendance {
  const explanation = getScanTimeError(scan);
  if (explanation) {
    throw createInvalidCodeError(explanation);
  }
  return {
    id,
    userId: scan.userId,
    conferenceId: scan.conference.id,
    scannedAt: scan.scannedAt.toISOString(),
    receivedAt: scan.receivedAt.toISOString(),
    source: 'scan',
    syncedLate: isCodeExpired(scan.minuteStamp, scan.receivedAt),
  };
}

export function buildScanResult(
  outcome: ScanResult['outcome'],
  attendance: Attendance,
  { title, start, end, locationId }: ConferenceFields,
): ScanResult {
  return {
    outcome,
    message:
      outcome === 'recorded'
        ? `Attendance recorded for ${title}`
        : 'Already recorded',
    attendance: {
      ...attendance,
      conference: { title, start, end, locationId },
    },
  };
}
