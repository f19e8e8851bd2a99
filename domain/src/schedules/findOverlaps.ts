import { hasOverlap, type HourEntry, type HourFields } from '../hours';
import type { DraftShift, PlannedShift } from './draft';

/** A stored entry or another shift of the draft. */
export type Blocker = HourEntry | DraftShift;

export function isDraftShift(blocker: Blocker): blocker is DraftShift {
  return 'row' in blocker;
}

function compareStarts(first: HourFields, second: HourFields): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

/** An entry blocks any shift that overlaps it; of two shifts, the earlier blocks the later. */
function findBlockedShifts(
  entries: readonly HourEntry[],
  shifts: readonly DraftShift[],
): Map<DraftShift, Blocker> {
  const blockers = new Map<DraftShift, Blocker>();
  let active: Blocker[] = [];
  for (const current of [...entries, ...shifts].sort(compareStarts)) {
    active = active.filter(other => hasOverlap(other, current));
    if (!isDraftShift(current)) {
      active
        .filter(isDraftShift)
        .forEach(shift => blockers.set(shift, current));
      active = [...active.filter(other => !isDraftShift(other)), current];
    } else if (active.length > 0) {
      blockers.set(current, active[0]);
    } else {
      active = [current];
    }
  }
  return blockers;
}

/** Returns the new and changed shifts of one trainee that an overlap rules out. */
export function findOverlaps(
  plannedShifts: readonly PlannedShift[],
  entries: readonly HourEntry[],
): Map<DraftShift, Blocker> {
  const overlaps = new Map<DraftShift, Blocker>();
  let previousSize: number;
  // A rejected change leaves its entry at the old times, where it can block others.
  do {
    previousSize = overlaps.size;
    const writes = plannedShifts.filter(
      ({ change, shift }) => change !== 'unchanged' && !overlaps.has(shift),
    );
    const replacedIds = new Set(writes.map(({ entry }) => entry?.id));
    findBlockedShifts(
      entries.filter(
        ({ id, status }) => status !== 'did_not_work' && !replacedIds.has(id),
      ),
      writes.map(({ shift }) => shift),
    ).forEach((blocker, shift) => overlaps.set(shift, blocker));
  } while (overlaps.size > previousSize);
  return overlaps;
}
