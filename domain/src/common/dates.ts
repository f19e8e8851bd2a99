export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Inclusive range of YYYY-MM-DD dates. Such strings sort chronologically. */
export interface DateRange {
  from: string;
  to: string;
}

/** An instant in some time zone: `date` is YYYY-MM-DD and `time` is HH:mm. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function listDates({ from, to }: DateRange): string[] {
  const length = countDaysBetween(from, to) + 1;
  return Array.from({ length }, (_, index) => addDays(from, index));
}

/** Returns the smallest range that contains `dates`, which must not be empty. */
export function getDateBounds(dates: readonly string[]): DateRange {
  const sortedDates = [...dates].sort();
  return { from: sortedDates[0], to: sortedDates[sortedDates.length - 1] };
}

const monthDayFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  timeZone: 'UTC',
});

/** Formats 2027-01-07 as "Jan 7". */
export function formatMonthDay(date: string): string {
  return monthDayFormat.format(new Date(date));
}
