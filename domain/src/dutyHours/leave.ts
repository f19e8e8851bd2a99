import { z } from 'zod';
import {
  addDays,
  ApiError,
  createPageSchema,
  dateSchema,
  isDateInRange,
  listDates,
  type DateRange,
} from '../common';

// Wider than the edit window, because leave is often marked after the return.
const LEAVE_PAST_DAYS = 90;
const LEAVE_FUTURE_DAYS = 180;

export const leaveChangeSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  isLeave: z.boolean(),
});
export type LeaveChange = z.infer<typeof leaveChangeSchema>;

export const leaveDatePageSchema = createPageSchema(dateSchema);

export function getLeaveRange(today: string): DateRange {
  return {
    from: addDays(today, -LEAVE_PAST_DAYS),
    to: addDays(today, LEAVE_FUTURE_DAYS),
  };
}

export function assertValidLeaveChange(
  { from, to }: LeaveChange,
  today: string,
): void {
  if (to < from) {
    throw new ApiError(
      422,
      'invalid_range',
      'The last day cannot be before the first.',
    );
  }
  const range = getLeaveRange(today);
  if (!isDateInRange(from, range) || !isDateInRange(to, range)) {
    throw new ApiError(
      422,
      'outside_leave_range',
      `Leave can be changed from ${LEAVE_PAST_DAYS} days back to ${LEAVE_FUTURE_DAYS} days ahead.`,
    );
  }
}

/** Returns the sorted leave dates after `change`. */
export function applyLeaveChange(
  leaveDates: readonly string[],
  change: LeaveChange,
): string[] {
  const otherDates = leaveDates.filter(date => !isDateInRange(date, change));
  return change.isLeave
    ? [...otherDates, ...listDates(change)].sort()
    : otherDates;
}

export function groupConsecutiveDates(
  sortedDates: readonly string[],
): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of sortedDates) {
    const currentRange = ranges.at(-1);
    if (currentRange && addDays(currentRange.to, 1) === date) {
      currentRange.to = date;
    } else {
      ranges.push({ from: date, to: date });
    }
  }
  return ranges;
}
