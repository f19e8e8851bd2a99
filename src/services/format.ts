import { countDaysBetween, type TimeInterval } from '@wardtally/domain';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { toDeviceLocal } from './deviceTime';

const RELATIVE_DAY_LABELS: Record<number, string | undefined> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Wednesday, January 6", or "Wed, Dec 30, 2026" outside the current year. */
export function formatLongDate(date: string): string {
  const day = parseISO(date);
  return isThisYear(day) ? format(day, 'EEEE, MMMM d') : formatFullDate(date);
}

/** "Wed, Jan 6, 2027" */
export function formatFullDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d, yyyy');
}

/** "Wed, Jan 6" */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d');
}

/** "Jan 6, 2027" */
export function formatDateWithYear(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** "Jan 6, 2027, 17:00" in the device's time zone. */
export function formatInstant(instant: string): string {
  return format(new Date(instant), 'MMM d, yyyy, HH:mm');
}

/** "Today · Wed, Jan 6" */
export function formatRelativeDate(date: string, today: string): string {
  const relativeLabel = RELATIVE_DAY_LABELS[countDaysBetween(today, date)];
  const shortDate = formatShortDate(date);
  return relativeLabel ? `${relativeLabel} · ${shortDate}` : shortDate;
}

/** "Jan 4 – Jan 30, 2027" */
export function formatDateRange(from: string, to: string): string {
  if (from === to) {
    return formatDateWithYear(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  const start = isSameYear
    ? format(parseISO(from), 'MMM d')
    : formatDateWithYear(from);
  return `${start} – ${formatDateWithYear(to)}`;
}

/** "19:00 – 07:00 next day" in the device's time zone. */
export function formatTimeRange(interval: TimeInterval): string {
  const start = toDeviceLocal(interval.start);
  const end = toDeviceLocal(interval.end);
  const times = `${start.time} – ${end.time}`;
  const dayCount = countDaysBetween(start.date, end.date);
  if (dayCount === 0) {
    return times;
  }
  return dayCount === 1
    ? `${times} next day`
    : `${times}, ${dayCount} days later`;
}

/** "Jan 6, 2027" in the device's time zone. */
export function formatInstantDate(instant: string): string {
  return formatDateWithYear(toDeviceLocal(instant).date);
}
