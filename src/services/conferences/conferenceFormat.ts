import {
  DAY_MS,
  getDurationMs,
  type Attendance,
  type TimeInterval,
} from '@wardtally/domain';
import { toDeviceLocal } from '../deviceTime';
import {
  formatDateWithYear,
  formatInstant,
  formatRelativeDate,
  formatTimeRange,
} from '../format';

/** "Today · Fri, Jan 8 · 07:00 – 08:00". Shows the year unless it is the current one. */
export function formatConferenceTime(
  interval: TimeInterval,
  today: string,
): string {
  if (getDurationMs(interval) > DAY_MS) {
    return `${formatInstant(interval.start)} – ${formatInstant(interval.end)}`;
  }
  const { date } = toDeviceLocal(interval.start);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  const dateText = isCurrentYear
    ? formatRelativeDate(date, today)
    : formatDateWithYear(date);
  return `${dateText} · ${formatTimeRange(interval)}`;
}

/** "Scanned 07:02, received 09:40". Shows a date unless it is the conference's. */
export function describeAttendance(
  attendance: Attendance,
  conferenceStart: string,
): string {
  if (attendance.source === 'manual') {
    return 'Marked present by the coordinator';
  }
  const conferenceDate = toDeviceLocal(conferenceStart).date;
  const formatTime = (instant: string): string => {
    const { date, time } = toDeviceLocal(instant);
    return date === conferenceDate ? time : formatInstant(instant);
  };
  const scanText = `Scanned ${formatTime(attendance.scannedAt)}`;
  return attendance.syncedLate
    ? `${scanText}, received ${formatTime(attendance.receivedAt)}`
    : scanText;
}
