import {
  findViolationsInRange,
  isViolationInRange,
  type HourEntry,
  type Violation,
  type ViolationRecord,
} from '@wardtally/domain';
import { getRecentRange } from './hourQueries';

/** Returns the entries before the recent range that stored violations embed. */
export function listOlderEntries(
  storedViolations: readonly ViolationRecord[],
  today: string,
): HourEntry[] {
  const { from } = getRecentRange(today);
  return storedViolations
    .flatMap(violation => violation.entries)
    .filter(entry => entry.date < from);
}

/**
 * Recomputes the recent violations on the device, so that they include queued
 * changes, and keeps the server's older ones. Sorted newest first.
 */
export function projectViolations(
  storedViolations: readonly ViolationRecord[],
  recentEntries: readonly HourEntry[],
  today: string,
): Violation[] {
  const range = getRecentRange(today);
  const knownEntries = [
    ...listOlderEntries(storedViolations, today),
    ...recentEntries,
  ];
  const entriesById = new Map(knownEntries.map(entry => [entry.id, entry]));
  return [
    ...findViolationsInRange([...entriesById.values()], range),
    ...storedViolations.filter(
      violation => !isViolationInRange(violation, range),
    ),
  ].sort(
    (first, second) =>
      Date.parse(second.periodEnd) - Date.parse(first.periodEnd),
  );
}
