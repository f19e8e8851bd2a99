import { z } from 'zod';
import {
  addDays,
  ApiError,
  countDaysBetween,
  dateSchema,
  type DateRange,
} from '../common';

/** 26 whole weeks: the period of a semi-annual review. */
export const DEFAULT_REPORT_DAYS = 182;
const MAX_REPORT_YEARS = 10;

export const reportRangeQuerySchema = z.object({
  from: dateSchema.optional().describe('Defaults to 26 weeks before `to`.'),
  to: dateSchema.optional().describe('Defaults to today.'),
});
export type ReportRangeQuery = z.infer<typeof reportRangeQuerySchema>;

export function getTrailingRange(to: string, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

export function getReportRangeError({
  from,
  to,
}: DateRange): string | undefined {
  if (to < from) {
    return 'The last day cannot be before the first day.';
  }
  if (countDaysBetween(from, to) > MAX_REPORT_YEARS * 366) {
    return `Choose at most ${MAX_REPORT_YEARS} years.`;
  }
  return undefined;
}

export function resolveReportRange(
  query: ReportRangeQuery,
  today: string,
): DateRange {
  const defaults = getTrailingRange(query.to ?? today, DEFAULT_REPORT_DAYS);
  const range = { from: query.from ?? defaults.from, to: defaults.to };
  const message = getReportRangeError(range);
  if (message) {
    throw new ApiError(422, 'invalid_range', message);
  }
  return range;
}

/** The result contains no date if `range` starts after `lastDate`. */
export function truncateRange(
  { from, to }: DateRange,
  lastDate: string,
): DateRange {
  return { from, to: to < lastDate ? to : lastDate };
}

/** Ends today at the latest, because future dates would count as days off. */
export function resolveReviewRange(
  query: ReportRangeQuery,
  today: string,
): DateRange {
  const range = resolveReportRange(query, today);
  if (range.from > today) {
    throw new ApiError(
      422,
      'invalid_range',
      'A review cannot start after today.',
    );
  }
  return truncateRange(range, today);
}
