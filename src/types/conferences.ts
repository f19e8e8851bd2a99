import { SYNCED_LATE_LABEL } from '@wardtally/domain';
import type { StatusDisplay } from './display';

export type ConferencesRoutes = {
  Scan: undefined;
  AttendanceHistory: undefined;
  Conferences: undefined;
  ConferenceDetail: { conferenceId: string };
  ConferenceCode: { conferenceId: string; title: string };
  NewConference: undefined;
  EditConference: { conferenceId: string };
};

export type ScanStatus =
  'checking' | 'waiting' | 'recorded' | 'duplicate' | 'failed';

/** What the Scan screen says about the code that was read. */
export interface ScanFeedback {
  status: ScanStatus;
  title: string;
  detail?: string;
}

export const SCAN_STATUS_DISPLAY: Record<
  ScanStatus,
  Required<Omit<StatusDisplay, 'label'>>
> = {
  checking: { tone: 'brand', icon: 'qrcode-scan' },
  waiting: { tone: 'pending', icon: 'cloud-upload-outline' },
  recorded: { tone: 'done', icon: 'check-circle' },
  duplicate: { tone: 'planned', icon: 'check-all' },
  failed: { tone: 'problem', icon: 'alert-circle-outline' },
};

export const SYNCED_LATE_DISPLAY: StatusDisplay = {
  label: SYNCED_LATE_LABEL,
  tone: 'pending',
  icon: 'clock-alert-outline',
};

export type RosterTab = 'present' | 'absent';
