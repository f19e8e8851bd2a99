// Incremental recomputation: bounds the work after a change, so that its cost
// does not grow with the trainee's history.
import { addDays, type DateRange } from '../common';
import { findViolations } from './findViolations';
import { WINDOW_DAYS } from './limits';
import type { DutyEntry, Violation } from './schemas';

export type ViolationKey = Pick<Violation, 'rule' | 'entryIds'>;

/** Returns all dates that share a 28-day window with a date in `range`. */
export function padByWindow(range: DateRange): DateRange {
  return {
    from: addDays(range.from, 1 - WINDOW_DAYS),
    to: addDays(range.to, WINDOW_DAYS - 1),
  };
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
