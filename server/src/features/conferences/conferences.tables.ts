import type {
  Attendance,
  AttendanceCorrection,
  ScannedConference,
} from '@wardtally/domain';
import type { Generated } from 'kysely';

/** Deletion only sets `deletedAt`, so that attendance keeps its conference. */
export interface StoredConference extends ScannedConference {
  programId: string;
  /** The HMAC key of the codes. It must not appear in any response. */
  secret: string;
  seriesId: string | null;
  /** Weeks since the first conference of the series. */
  weekIndex: number;
  version: number;
}

export interface StoredCorrection extends AttendanceCorrection {
  conferenceId: string;
  coordinatorId: string;
  createdAt: string;
}

export interface ConferencesTables {
  conferences: StoredConference;
  attendance: Attendance;
  attendance_corrections: StoredCorrection & { id: Generated<number> };
}
