import { getDateBounds } from '../common';
import { isCounted } from '../hours';
import { DUTY_LIMITS } from './limits';
import { measureHours } from './measure';
import type { DutyEntry, DutyRule, Violation } from './schemas';
import { groupShifts, type Shift } from './shifts';
import {
  groupWorkDays,
  listWindows,
  type DutyWindow,
  type WorkDay,
} from './windows';

interface WindowGroup {
  windows: DutyWindow[];
  entries: DutyEntry[];
}

function buildViolation(
  rule: DutyRule,
  measured: number,
  entries: readonly DutyEntry[],
): Violation {
  const period = getDateBounds(entries.map(entry => entry.date));
  return {
    rule,
    periodStart: period.from,
    periodEnd: period.to,
    measured,
    limit: DUTY_LIMITS[rule],
    entryIds: entries.map(entry => entry.id),
  };
}

/** Merges windows that share an entry; each group is one violation. */
function mergeWindows(
  failingWindows: readonly DutyWindow[],
  workDays: readonly WorkDay[],
): WindowGroup[] {
  const groups: DutyWindow[][] = [];
  let previousEndIndex = 0;
  for (const window of failingWindows) {
    if (window.startIndex < previousEndIndex) {
      groups[groups.length - 1].push(window);
    } else {
      groups.push([window]);
    }
    previousEndIndex = window.endIndex;
  }
  return groups.map(windows => ({
    windows,
    entries: workDays
      .slice(windows[0].startIndex, windows[windows.length - 1].endIndex)
      .flatMap(day => day.entries),
  }));
}

function findWeeklyHourViolations(
  allWindows: readonly DutyWindow[],
  workDays: readonly WorkDay[],
): Violation[] {
  const failingWindows = allWindows.filter(
    window => window.meanWeeklyHours > DUTY_LIMITS.weekly_80,
  );
  return mergeWindows(failingWindows, workDays).map(({ windows, entries }) => {
    const maxMean = Math.max(...windows.map(window => window.meanWeeklyHours));
    return buildViolation('weekly_80', maxMean, entries);
  });
}

function findDayOffViolations(
  allWindows: readonly DutyWindow[],
  workDays: readonly WorkDay[],
): Violation[] {
  const failingWindows = allWindows.filter(
    window => window.daysOff < DUTY_LIMITS.day_off_1_in_7,
  );
  return mergeWindows(failingWindows, workDays).map(({ windows, entries }) => {
    const minDaysOff = Math.min(...windows.map(window => window.daysOff));
    return buildViolation('day_off_1_in_7', minDaysOff, entries);
  });
}

function findContinuousDutyViolations(shifts: readonly Shift[]): Violation[] {
  return shifts
    .filter(shift => measureHours(shift) > DUTY_LIMITS.continuous_24_4)
    .map(shift =>
      buildViolation('continuous_24_4', measureHours(shift), shift.entries),
    );
}

function findRestViolations(shifts: readonly Shift[]): Violation[] {
  const violations: Violation[] = [];
  for (let index = 1; index < shifts.length; index += 1) {
    const previous = shifts[index - 1];
    const next = shifts[index];
    const restHours = measureHours({ start: previous.end, end: next.start });
    if (restHours < DUTY_LIMITS.rest_8) {
      const lastEntry = previous.entries[previous.entries.length - 1];
      violations.push(
        buildViolation('rest_8', restHours, [lastEntry, next.entries[0]]),
      );
    }
  }
  return violations;
}

/** Applies the four duty-hour rules to one trainee's entries, in any order. */
export function findViolations(entries: readonly DutyEntry[]): Violation[] {
  const countedEntries = entries.filter(isCounted);
  const workDays = groupWorkDays(countedEntries);
  const windows = listWindows(workDays);
  const shifts = groupShifts(countedEntries);
  return [
    ...findWeeklyHourViolations(windows, workDays),
    ...findContinuousDutyViolations(shifts),
    ...findDayOffViolations(windows, workDays),
    ...findRestViolations(shifts),
  ];
}
