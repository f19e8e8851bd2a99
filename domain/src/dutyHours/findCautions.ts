// Cautions cover national rules that the four violation rules miss.
import { addDays, countDaysBetween, DAY_MS } from '../common';
import { getDurationMs, isCounted } from '../hours';
import { applyWindowRule, buildFinding } from './findings';
import { DAYS_OFF_RULE, WEEKLY_HOURS_RULE } from './findViolations';
import { measureHours } from './measure';
import type { Caution, CautionRule, DutyEntry } from './schemas';
import { groupShifts, measureShiftHours, type Shift } from './shifts';
import {
  groupWorkDays,
  listLeaveWindows,
  listWindows,
  type WorkDay,
} from './windows';

const LONG_SHIFT_HOURS = 24;
const MIN_REST_AFTER_LONG_SHIFT_HOURS = 14;
const MAX_LONG_SHIFTS_PER_WINDOW = 9;

/** Of the free dates in a gap, only one per whole 24 hours is a full day off. */
function listPartialDaysOff(previous: WorkDay, next: WorkDay): WorkDay[] {
  const freeDateCount = countDaysBetween(previous.date, next.date) - 1;
  if (freeDateCount === 0) {
    return [];
  }
  const gapMs = getDurationMs({
    start: previous.entries[previous.entries.length - 1].end,
    end: next.entries[0].start,
  });
  const partialCount = Math.max(0, freeDateCount - Math.floor(gapMs / DAY_MS));
  return Array.from({ length: partialCount }, (_, index) => ({
    date: addDays(previous.date, index + 1),
    durationMs: 0,
    entries: [],
  }));
}

function findFullDayOffCautions(workDays: readonly WorkDay[]): Caution[] {
  const daysNotFullyOff = workDays.flatMap((day, index) =>
    index === 0
      ? [day]
      : [...listPartialDaysOff(workDays[index - 1], day), day],
  );
  // A window without a partial day off is already covered by day_off_1_in_7.
  const windows = listWindows(daysNotFullyOff).filter(
    ({ startIndex, endIndex }) =>
      daysNotFullyOff
        .slice(startIndex, endIndex)
        .some(day => day.entries.length === 0),
  );
  return applyWindowRule(
    { ...DAYS_OFF_RULE, rule: 'full_days_off' },
    windows,
    daysNotFullyOff,
  );
}

function findRestAfterLongShiftCautions(
  longShifts: readonly Shift[],
  workDays: readonly WorkDay[],
): Caution[] {
  const entries = workDays.flatMap(day => day.entries);
  return longShifts.flatMap(shift => {
    const lastEntry = shift.entries[shift.entries.length - 1];
    // Work of any type ends the time off, including work during at-home call.
    const nextEntry = entries.at(entries.indexOf(lastEntry) + 1);
    if (!nextEntry) {
      return [];
    }
    const restHours = measureHours({
      start: lastEntry.end,
      end: nextEntry.start,
    });
    return restHours < MIN_REST_AFTER_LONG_SHIFT_HOURS
      ? [
          buildFinding<CautionRule>(
            'rest_14_after_24',
            MIN_REST_AFTER_LONG_SHIFT_HOURS,
            restHours,
            [lastEntry, nextEntry],
          ),
        ]
      : [];
  });
}

function findLongShiftCountCautions(longShifts: readonly Shift[]): Caution[] {
  const startDays = groupWorkDays(longShifts.map(shift => shift.entries[0]));
  return applyWindowRule(
    {
      rule: 'long_shift_count',
      limit: MAX_LONG_SHIFTS_PER_WINDOW,
      bound: 'max',
      measure: window => window.endIndex - window.startIndex,
    },
    listWindows(startDays),
    startDays,
  );
}

function findLeaveCautions(
  workDays: readonly WorkDay[],
  leaveDates: readonly string[],
): Caution[] {
  const windows = listLeaveWindows(workDays, leaveDates);
  return [
    ...applyWindowRule<CautionRule>(
      { ...WEEKLY_HOURS_RULE, rule: 'weekly_80_without_leave' },
      windows,
      workDays,
    ),
    ...applyWindowRule<CautionRule>(
      { ...DAYS_OFF_RULE, rule: 'day_off_without_leave' },
      windows,
      workDays,
    ),
  ];
}

export function findCautions(
  entries: readonly DutyEntry[],
  leaveDates: readonly string[] = [],
): Caution[] {
  const countedEntries = entries.filter(isCounted);
  const workDays = groupWorkDays(countedEntries);
  const longShifts = groupShifts(countedEntries).filter(
    shift => measureShiftHours(shift) >= LONG_SHIFT_HOURS,
  );
  return [
    ...findFullDayOffCautions(workDays),
    ...findRestAfterLongShiftCautions(longShifts, workDays),
    ...findLongShiftCountCautions(longShifts),
    ...findLeaveCautions(workDays, leaveDates),
  ];
}
