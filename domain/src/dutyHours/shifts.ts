import { roundToQuarterHours } from './measure';
import type { DutyEntry } from './schemas';

const MAX_BREAK_HOURS = 1;
const MAX_SHIFT_HOURS_WITH_BREAK = 16;

/** A run of consecutive clinical or moonlighting entries. */
export interface Shift {
  startMs: number;
  endMs: number;
  entries: DutyEntry[];
}

export function measureShiftHours({ startMs, endMs }: Shift): number {
  return roundToQuarterHours(endMs - startMs);
}

export function measureGapHours(previous: Shift, next: Shift): number {
  return roundToQuarterHours(next.startMs - previous.endMs);
}

function isContinuation(shift: Shift, next: Shift): boolean {
  const gapHours = measureGapHours(shift, next);
  const spanHours = roundToQuarterHours(next.endMs - shift.startMs);
  return (
    gapHours <= 0 ||
    (gapHours <= MAX_BREAK_HOURS && spanHours <= MAX_SHIFT_HOURS_WITH_BREAK)
  );
}

/** Groups counted entries into shifts, in chronological order. */
export function groupShifts(countedEntries: readonly DutyEntry[]): Shift[] {
  const singleEntryShifts = countedEntries
    .filter(entry => entry.type !== 'at_home_call')
    .map(entry => ({
      startMs: Date.parse(entry.start),
      endMs: Date.parse(entry.end),
      entries: [entry],
    }))
    .sort((first, second) => first.startMs - second.startMs);

  const shifts: Shift[] = [];
  for (const next of singleEntryShifts) {
    const currentShift = shifts.at(-1);
    if (currentShift && isContinuation(currentShift, next)) {
      currentShift.entries.push(...next.entries);
      currentShift.endMs = Math.max(currentShift.endMs, next.endMs);
    } else {
      shifts.push(next);
    }
  }
  return shifts;
}
