import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  findViolationsInRange,
  getDateBounds,
  isDateInRange,
  isSameViolation,
  isViolationInRange,
  padByShift,
  padByWindow,
  type DateRange,
  type DutyEntry,
  type Violation,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { listEntriesInRange } from '../hours/hours.queries';
import {
  deleteViolations,
  listViolationsInRange,
  upsertViolations,
} from './violations.queries';
import type { StoredViolation } from './violations.tables';

/** Every counted entry and stored violation of the user from the date `from` on. */
interface PreloadedHours {
  from: string;
  entries: readonly DutyEntry[];
  violations: readonly StoredViolation[];
}

/** Widens `range` until no stored violation crosses either of its ends. */
async function loadAffectedViolations(
  transaction: Queryable,
  userId: string,
  range: DateRange,
  preloaded: PreloadedHours | undefined,
): Promise<{ range: DateRange; stored: StoredViolation[] }> {
  const stored =
    preloaded && preloaded.from <= range.from
      ? preloaded.violations.filter(violation =>
          isViolationInRange(violation, range),
        )
      : await listViolationsInRange(transaction, userId, range);
  const widenedRange = getDateBounds([
    range.from,
    range.to,
    ...stored.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]),
  ]);
  return isDeepStrictEqual(widenedRange, range)
    ? { range, stored }
    : loadAffectedViolations(transaction, userId, widenedRange, preloaded);
}

/** A violation that still exists keeps its id. */
function assignIds(
  violations: readonly Violation[],
  stored: readonly StoredViolation[],
  userId: string,
): StoredViolation[] {
  const assignedIds = new Set<string>();
  return violations.map(violation => {
    const previous = stored.find(
      candidate =>
        !assignedIds.has(candidate.id) && isSameViolation(candidate, violation),
    );
    const id = previous?.id ?? randomUUID();
    assignedIds.add(id);
    return { id, userId, ...violation };
  });
}

/**
 * Updates the stored violations after the entries dated in `changedRange` were
 * changed. The caller must hold the lock of `userId`.
 */
export async function recomputeViolations(
  transaction: Queryable,
  userId: string,
  changedRange: DateRange,
  preloaded?: PreloadedHours,
): Promise<void> {
  const { range, stored } = await loadAffectedViolations(
    transaction,
    userId,
    padByWindow(changedRange),
    preloaded,
  );
  const entryRange = padByShift(range);
  const entries =
    preloaded && preloaded.from <= entryRange.from
      ? preloaded.entries.filter(({ date }) => isDateInRange(date, entryRange))
      : await listEntriesInRange(transaction, userId, entryRange);
  const current = assignIds(
    findViolationsInRange(entries, range),
    stored,
    userId,
  );
  const removedIds = stored
    .map(violation => violation.id)
    .filter(id => !current.some(violation => violation.id === id));
  const changedViolations = current.filter(
    violation => !stored.some(other => isDeepStrictEqual(violation, other)),
  );
  await Promise.all([
    deleteViolations(transaction, removedIds),
    upsertViolations(transaction, changedViolations),
  ]);
}
