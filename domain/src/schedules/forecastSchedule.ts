import {
  assumeScheduleWorked,
  findViolations,
  isSameViolation,
  type Violation,
} from '../dutyHours';
import type { HourEntry } from '../hours';

function findViolationsIfWorked(entries: readonly HourEntry[]): Violation[] {
  return findViolations(assumeScheduleWorked(entries));
}

/**
 * Returns the violations of one trainee that involve `plannedEntries` or that
 * publishing would cause, if every scheduled shift were worked.
 */
export function forecastSchedule(
  storedEntries: readonly HourEntry[],
  plannedEntries: readonly HourEntry[],
  withdrawnEntries: readonly HourEntry[],
): Violation[] {
  const plannedIds = new Set(plannedEntries.map(({ id }) => id));
  const withdrawnIds = new Set(withdrawnEntries.map(({ id }) => id));
  const otherEntries = storedEntries.filter(
    ({ id }) => !plannedIds.has(id) && !withdrawnIds.has(id),
  );
  const existingViolations = findViolationsIfWorked(storedEntries);
  return findViolationsIfWorked([...otherEntries, ...plannedEntries]).filter(
    violation =>
      violation.entryIds.some(id => plannedIds.has(id)) ||
      !existingViolations.some(other => isSameViolation(other, violation)),
  );
}
