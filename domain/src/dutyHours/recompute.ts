// Incremental recomputation: bounds the work after a change, so that its cost
// does not grow with the trainee's history.
import { addDays, type DateRange } from '../common';
import { findViolations } from './findViolations';
import { WINDOW_DAYS } from './limits';
import type { DutyEntry, Violation } from './schemas';

export type ViolationKey = Pick<Violation, 'rule' | 'entryIds'>;

// A longer shift is a stored violation, whose period the range already includes.
const SHIFT_PADDING_DAYS = 7;

function padRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: addDays(from, -dayCount), to: addDays(to, dayCount) };
}

/** Returns all dates that share a 28-day window with a date in `range`. */
export function padByWindow(range: DateRange): DateRange {
  return padRange(range, WINDOW_DAYS - 1);
}

/** Adds the dates needed to complete a shift that crosses an end of `range`. */
export function padByShift(range: DateRange): DateRange {
  return padRange(range, SHIFT_PADDING_DAYS);
}

export function isViolationInRange(
  violation: Pick<Violation, 'periodStart' | 'periodEnd'>,
  range: DateRange,
): boolean {
  return violation.periodStart <= range.to && violation.periodEnd >= range.from;
}

/**
 * `entries` must cover `range` and every previously stored violation that
 * intersects it; the result replaces those violations.
 */
export function findViolationsInRange(
  entries: readonly DutyEntry[],
  range: DateRange,
): Violation[] {
  return findViolations(entries).filter(violation =>
    isViolationInRange(violation, range),
  );
}

export function listIdentifyingEntryIds({
  rule,
  entryIds,
}: ViolationKey): string[] {
  // An entry can border two short rests; the entry after the gap is unique.
  return rule === 'rest_8' ? entryIds.slice(1) : entryIds;
}

/** Identifies a violation across recomputations that changed its entries. */
export function isSameViolation(
  first: ViolationKey,
  second: ViolationKey,
): boolean {
  const secondIds = listIdentifyingEntryIds(second);
  return (
    first.rule === second.rule &&
    listIdentifyingEntryIds(first).some(id => secondIds.includes(id))
  );
}
