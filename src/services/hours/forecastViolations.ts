import {
  findViolations,
  getDurationError,
  hasCountedOverlap,
  type HourEntry,
  type HourFields,
  type Violation,
} from '@wardtally/domain';

/** Returns the violations that would include the entry if it were saved. */
export function forecastViolations(
  entryId: string,
  fields: HourFields,
  entries: readonly HourEntry[],
): Violation[] {
  const otherEntries = entries.filter(entry => entry.id !== entryId);
  const isSavable =
    !getDurationError(fields) &&
    !hasCountedOverlap({ ...fields, id: entryId }, entries);
  if (!isSavable) {
    return [];
  }
  return findViolations([
    ...otherEntries,
    { ...fields, id: entryId, status: 'pending' },
  ]).filter(violation => violation.entryIds.includes(entryId));
}
