import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  findViolationsInRange,
  getDateBounds,
  isSameViolation,
  padByWindow,
  type DateRange,
  type DutyEntry,
  type Violation,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { listEntriesInRange } from '../hours/hours.queries';
import { listViolationsInRange, replaceViolations } from './violations.queries';
import type { StoredViolation } from './violations.tables';

/** Every counted entry of the user from the date `from` on. */
interface PreloadedEntries {
  from: string;
  entries: readonly DutyEntry[];
}

/** Widens `range` until no stored violation crosses either of its ends. */
async function loadAffectedViolations(
  transaction: Queryable,
  userId: string,
  range: DateRange,
): Promise<{ range: DateRange; stored: StoredViolation[] }> {
  const stored = await listViolationsInRange(transaction, userId, range);
  const widenedRange = getDateBounds([
    range.from,
    range.to,
    ...stored.flatMap(({ periodStart, periodEnd }) => [periodStart, periodEnd]),
  ]);
  return isDeepStrictEqual(widenedRange, range)
    ? { range, stored }
    : loadAffectedViolations(transaction, userId, widenedRange);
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

function excludeEqual(
  violations: readonly StoredViolation[],
  others: readonly StoredViolation[],
): StoredViolation[] {
  return violations.filter(
    violation => !others.some(other => isDeepStrictEqual(violation, other)),
  );
}

/**
 * Updates the stored violations after the entries dated in `changedRange` were
 * changed. The caller must hold the lock of `userId`.
 */
export async function recomputeViolations(
  transaction: Queryable,
  userId: string,
  changedRange: DateRange,
  preloaded?: PreloadedEntries,
): Promise<void> {
  const { range, stored } = await loadAffectedViolations(
    transaction,
    userId,
    padByWindow(changedRange),
  );
  // The padding completes any shift that starts before `range`.
  const entryRange = padByWindow(range);
  const entries =
    preloaded && preloaded.from <= entryRange.from
      ? preloaded.entries
      : await listEntriesInRange(transaction, userId, entryRange);
  const current = assignIds(
    findViolationsInRange(entries, range),
    stored,
    userId,
  );
  await replaceViolations(
    transaction,
    excludeEqual(stored, current).map(violation => violation.id),
    excludeEqual(current, stored),
  );
}
