import {
  addDays,
  countDaysBetween,
  isDateInRange,
  type DateRange,
} from '../common';
import type { HourEntry } from './schemas';

export const EDITABLE_PAST_DAYS = 13;
const VISIBLE_FUTURE_DAYS = 2;
const EXPIRY_NOTICE_DAYS = 2;

export function getEditableRange(today: string): DateRange {
  return { from: addDays(today, -EDITABLE_PAST_DAYS), to: today };
}

export function getVisibleRange(today: string): DateRange {
  return {
    from: addDays(today, -EDITABLE_PAST_DAYS),
    to: addDays(today, VISIBLE_FUTURE_DAYS),
  };
}

export function isDateEditable(date: string, today: string): boolean {
  return isDateInRange(date, getEditableRange(today));
}

/** Returns 0 when `today` is the last day on which `date` is editable. */
export function countEditableDaysLeft(date: string, today: string): number {
  return EDITABLE_PAST_DAYS - countDaysBetween(date, today);
}

export function isAwaitingApproval(entry: HourEntry, today: string): boolean {
  const isUnapproved =
    entry.status === 'pending' || entry.status === 'scheduled';
  return isUnapproved && isDateEditable(entry.date, today);
}

/** True for an unapproved entry that is about to leave the edit window. */
export function isApprovalExpiring(entry: HourEntry, today: string): boolean {
  return (
    isAwaitingApproval(entry, today) &&
    countEditableDaysLeft(entry.date, today) <= EXPIRY_NOTICE_DAYS
  );
}
