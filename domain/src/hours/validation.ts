import {
  ApiError,
  formatMonthDay,
  HOUR_MS,
  type LocalDateTime,
} from '../common';
import { EDITABLE_PAST_DAYS, isDateEditable } from './editWindow';
import type { HourEntry, HourFields } from './schemas';

const MAX_ENTRY_HOURS = 28;

export interface TimeInterval {
  start: string;
  end: string;
}

export interface HourRuleContext {
  userId: string;
  /** ISO instant, stored as `updatedAt`. */
  now: string;
  /** The device's local date when the change was saved. */
  today: string;
  /** The device's local date now; later than `today` for a queued change. */
  arrivalDate: string;
  /** The user's entries; must include all that the change could overlap. */
  entries: readonly HourEntry[];
  /** Converts an ISO instant to the device's time zone. */
  toLocal(instant: string): LocalDateTime;
}

export function isCounted({ status }: Pick<HourEntry, 'status'>): boolean {
  return status === 'pending' || status === 'approved';
}

/** Intervals are half-open, so adjacent ones do not overlap. */
export function hasOverlap(first: TimeInterval, second: TimeInterval): boolean {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

export function hasCountedOverlap(
  entry: TimeInterval & { id: string },
  entries: readonly HourEntry[],
): boolean {
  return entries.some(
    other =>
      other.id !== entry.id && isCounted(other) && hasOverlap(entry, other),
  );
}

export function getDurationMs({ start, end }: TimeInterval): number {
  return Date.parse(end) - Date.parse(start);
}

export function getDurationError(interval: TimeInterval): string | undefined {
  const durationMs = getDurationMs(interval);
  if (durationMs <= 0) {
    return 'The end must be after the start.';
  }
  if (durationMs > MAX_ENTRY_HOURS * HOUR_MS) {
    return `One entry can be at most ${MAX_ENTRY_HOURS} hours. Log the remainder as a second entry.`;
  }
  return undefined;
}

export function assertValidDuration(interval: TimeInterval): void {
  const message = getDurationError(interval);
  if (message) {
    throw new ApiError(422, 'invalid_duration', message);
  }
}

export function assertDateEditable(date: string, today: string): void {
  if (!isDateEditable(date, today)) {
    throw new ApiError(
      422,
      'outside_edit_window',
      `Hours can be changed only for today and the previous ${EDITABLE_PAST_DAYS} days, not for ${formatMonthDay(date)}.`,
    );
  }
}

export function assertDateMatchesStart(
  fields: HourFields,
  context: HourRuleContext,
): void {
  const startDate = context.toLocal(fields.start).date;
  if (startDate !== fields.date) {
    throw new ApiError(
      422,
      'date_mismatch',
      `This entry is dated ${formatMonthDay(fields.date)} but starts on ${formatMonthDay(startDate)}.`,
    );
  }
}

export function assertNoOverlap(
  entry: HourEntry,
  candidates: readonly HourEntry[],
  context: HourRuleContext,
): void {
  const conflict = candidates.find(
    candidate => candidate.id !== entry.id && hasOverlap(entry, candidate),
  );
  if (!conflict) {
    return;
  }
  const label = conflict.status === 'scheduled' ? 'scheduled shift' : 'entry';
  const startTime = context.toLocal(conflict.start).time;
  const endTime = context.toLocal(conflict.end).time;
  throw new ApiError(
    409,
    'overlap',
    `This overlaps your ${label} on ${formatMonthDay(conflict.date)}, ${startTime}–${endTime}.`,
    conflict.id,
  );
}
