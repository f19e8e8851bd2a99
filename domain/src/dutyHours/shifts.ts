import type { TimeInterval } from '../hours';
import { measureHours } from './measure';
import type { DutyEntry } from './schemas';

const MAX_BREAK_HOURS = 1;
const MAX_SHIFT_HOURS_WITH_BREAK = 16;

/** A run of consecutive clinical or moonlighting entries. */
export interface Shift extends TimeInterval {
  entries: DutyEntry[];
}

function isContinuation(shift: Shift, entry: DutyEntry): boolean {
  const gapHours = measureHours({ start: shift.end, end: entry.start });
  if (gapHours <= 0) {
    return true;
  }
  return (
    gapHours <= MAX_BREAK_HOURS &&
    measureHours({ start: shift.start, end: entry.end }) <=
      MAX_SHIFT_HOURS_WITH_BREAK
  );
}

/** Groups counted entries into shifts, in chronological order. */
export function groupShifts(countedEntries: readonly DutyEntry[]): Shift[] {
  const onSiteEntries = countedEntries
    .filter(entry => entry.type !== 'at_home_call')
    .map(entry => ({ entry, startMs: Date.parse(entry.start) }))
    .sort((first, second) => first.startMs - second.startMs);

  const shifts: Shift[] = [];
  for (const { entry } of onSiteEntries) {
    const currentShift = shifts.at(-1);
    if (currentShift && isContinuation(currentShift, entry)) {
      currentShift.entries.push(entry);
      if (Date.parse(entry.end) > Date.parse(currentShift.end)) {
        currentShift.end = entry.end;
      }
    } else {
      shifts.push({ start: entry.start, end: entry.end, entries: [entry] });
    }
  }
  return shifts;
}
