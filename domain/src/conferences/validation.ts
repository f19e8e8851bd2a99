import {
  addDays,
  ApiError,
  countDaysBetween,
  isDateInRange,
  type DateRange,
} from '../common';
import { getDurationMs, type TimeInterval } from '../hours';

const DAYS_PER_WEEK = 7;
const MAX_SERIES_DAYS = 366;

export function getConferenceEndError(
  interval: TimeInterval,
): string | undefined {
  return getDurationMs(interval) > 0
    ? undefined
    : 'The end must be after the start.';
}

export function assertValidConferenceEnd(interval: TimeInterval): void {
  const message = getConferenceEndError(interval);
  if (message) {
    throw new ApiError(422, 'invalid_duration', message);
  }
}

export function getRepeatUntilRange(startDate: string): DateRange {
  return { from: startDate, to: addDays(startDate, MAX_SERIES_DAYS) };
}

export function getRepeatUntilError(
  startDate: string,
  repeatUntil: string,
): string | undefined {
  return isDateInRange(repeatUntil, getRepeatUntilRange(startDate))
    ? undefined
    : 'Repeat until a date within a year after the first conference.';
}

export function assertValidRepeatUntil(
  startDate: string,
  repeatUntil: string,
): void {
  const message = getRepeatUntilError(startDate, repeatUntil);
  if (message) {
    throw new ApiError(422, 'invalid_repeat', message);
  }
}

/** Includes the first conference, and one that falls on `repeatUntil`. */
export function countWeeklyConferences(
  startDate: string,
  repeatUntil: string,
): number {
  return (
    Math.floor(countDaysBetween(startDate, repeatUntil) / DAYS_PER_WEEK) + 1
  );
}
