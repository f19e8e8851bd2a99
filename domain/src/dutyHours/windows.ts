import {
  addDays,
  DAY_MS,
  isDateInRange,
  listDates,
  type DateRange,
} from '../common';
import { getDurationMs, isCounted } from '../hours';
import { WINDOW_DAYS } from './limits';
import { roundToQuarterHours } from './measure';
import type { DutyEntry } from './schemas';

const MIN_DAYS_WITHOUT_LEAVE = 14;

/** A date with at least one counted entry. */
export interface WorkDay {
  date: string;
  durationMs: number;
  entries: DutyEntry[];
}

export interface WindowTotals {
  meanWeeklyHours: number;
  daysOff: number;
}

/** A 28-day window, as the slice [startIndex, endIndex) of the work days. */
export interface DutyWindow extends WindowTotals {
  startIndex: number;
  endIndex: number;
}

export function compareEntries(first: DutyEntry, second: DutyEntry): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return Date.parse(first.start) - Date.parse(second.start);
}

export function groupWorkDays(countedEntries: readonly DutyEntry[]): WorkDay[] {
  const workDays: WorkDay[] = [];
  for (const entry of [...countedEntries].sort(compareEntries)) {
    const durationMs = getDurationMs(entry);
    const currentDay = workDays.at(-1);
    if (currentDay?.date === entry.date) {
      currentDay.durationMs += durationMs;
      currentDay.entries.push(entry);
    } else {
      workDays.push({ date: entry.date, durationMs, entries: [entry] });
    }
  }
  return workDays;
}

function calculateTotals(
  workDays: readonly WorkDay[],
  dayCount = WINDOW_DAYS,
): WindowTotals {
  const durationMs = workDays.reduce((total, day) => total + day.durationMs, 0);
  return {
    meanWeeklyHours: (roundToQuarterHours(durationMs) * 7) / dayCount,
    // Scaled to 28 days, so that one limit applies when leave is left out.
    daysOff: ((dayCount - workDays.length) * WINDOW_DAYS) / dayCount,
  };
}

/**
 * Lists the windows that start on a work day. The entries of any other window
 * are a subset of one of these, so it cannot add a violation.
 */
export function listWindows(workDays: readonly WorkDay[]): DutyWindow[] {
  const dayNumbers = workDays.map(day => Date.parse(day.date) / DAY_MS);
  let endIndex = 0;
  return dayNumbers.map((firstDayNumber, startIndex) => {
    while (
      endIndex < dayNumbers.length &&
      dayNumbers[endIndex] < firstDayNumber + WINDOW_DAYS
    ) {
      endIndex += 1;
    }
    const totals = calculateTotals(workDays.slice(startIndex, endIndex));
    return { startIndex, endIndex, ...totals };
  });
}

/** Returns the 28 days that end on `lastDate`. */
export function getWindowRange(lastDate: string): DateRange {
  return { from: addDays(lastDate, 1 - WINDOW_DAYS), to: lastDate };
}

export function getWindowTotals(
  entries: readonly DutyEntry[],
  lastDate: string,
): WindowTotals {
  const range = getWindowRange(lastDate);
  const countedEntries = entries.filter(
    entry => isCounted(entry) && isDateInRange(entry.date, range),
  );
  return calculateTotals(groupWorkDays(countedEntries));
}

/** Lists the windows that contain leave, with their totals over the other days. */
export function listLeaveWindows(
  workDays: readonly WorkDay[],
  leaveDates: readonly string[],
): DutyWindow[] {
  const workedDates = workDays.map(day => day.date);
  const unworkedLeaveDates = leaveDates.filter(
    date => !workedDates.includes(date),
  );
  const firstDates = new Set(
    unworkedLeaveDates.flatMap(date => listDates(getWindowRange(date))),
  );

  return [...firstDates].sort().flatMap(from => {
    const to = addDays(from, WINDOW_DAYS - 1);
    const leaveCount = unworkedLeaveDates.filter(date =>
      isDateInRange(date, { from, to }),
    ).length;
    const dayCount = WINDOW_DAYS - leaveCount;
    if (dayCount < MIN_DAYS_WITHOUT_LEAVE) {
      return [];
    }
    const startIndex = workedDates.filter(date => date < from).length;
    const endIndex = workedDates.filter(date => date <= to).length;
    return {
      startIndex,
      endIndex,
      ...calculateTotals(workDays.slice(startIndex, endIndex), dayCount),
    };
  });
}
