import type { TraineeReview } from '@wardtally/domain';
import { DateTime } from 'luxon';

export interface Packet extends TraineeReview {
  programName: string;
  timeZone: string;
  today: string;
}

/** Formats a date, or an instant in `timeZone`, as "Jan 8, 2027". */
export function formatDate(isoValue: string, timeZone = 'UTC'): string {
  return DateTime.fromISO(isoValue, {
    zone: timeZone,
    locale: 'en-US',
  }).toFormat('LLL d, yyyy');
}

export function formatPeriod(from: string, to: string): string {
  return from === to
    ? formatDate(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
