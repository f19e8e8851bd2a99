import type { ScanResult } from '@wardtally/domain';
import type { ScanFeedback } from '../../types/conferences';
import { SYNC_STATUS_DISPLAY } from '../../types/sync';
import { describeAttendance } from './conferenceFormat';

export const CHECKING_FEEDBACK: ScanFeedback = {
  status: 'checking',
  title: 'Checking the code…',
};

export const WAITING_FEEDBACK: ScanFeedback = {
  status: 'waiting',
  title: SYNC_STATUS_DISPLAY.waiting.label,
  detail:
    'Your scan is saved on this phone and has not been checked yet. Open Wardtally with signal within 24 hours to send it.',
};

const FAILURE_ADVICE =
  'Scan the code shown at the conference, or ask your coordinator to mark you present.';

export function buildResultFeedback({
  outcome,
  message,
  attendance,
}: ScanResult): ScanFeedback {
  const { title, start } = attendance.conference;
  const description = describeAttendance(attendance, start);
  return {
    status: outcome,
    title: message,
    detail: outcome === 'duplicate' ? `${title} · ${description}` : description,
  };
}

/** The second line of `message`, if there is one, explains the first. */
export function buildFailureFeedback(message: string): ScanFeedback {
  const [title, detail = FAILURE_ADVICE] = message.split('\n');
  return { status: 'failed', title, detail };
}
