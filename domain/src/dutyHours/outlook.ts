import { addDays, isDateInRange, type DateRange } from '../common';
import { getDurationMs, hasOverlap, isCounted } from '../hours';
import { findViolations } from './findViolations';
import { DUTY_LIMITS, WINDOW_WEEKS } from './limits';
import { roundToQuarterHours } from './measure';
import type { DutyEntry, Violation } from './schemas';
import type { WindowTotals } from './windows';

export interface WeeklyHours extends DateRange {
  hours: number;
}

/** Returns how many more hours the window can hold before it exceeds weekly_80. */
export function getHoursLeft({ meanWeeklyHours }: WindowTotals): number {
  return Math.max(0, (DUTY_LIMITS.weekly_80 - meanWeeklyHours) * WINDOW_WEEKS);
}

/** Sums consecutive 7-day periods, oldest first; the last ends on `lastDate`. */
export function listWeeklyHours(
  entries: readonly DutyEntry[],
  lastDate: string,
  weekCount: number,
): WeeklyHours[] {
  const countedEntries = entries.filter(isCounted);
  return Array.from({ length: weekCount }, (_, index) => {
    const to = addDays(lastDate, -7 * (weekCount - 1 - index));
    const week = { from: addDays(to, -6), to };
    const durationMs = countedEntries
      .filter(entry => isDateInRange(entry.date, week))
      .reduce((total, entry) => total + getDurationMs(entry), 0);
    return { ...week, hours: roundToQuarterHours(durationMs) };
  });
}

/** Returns the parts of `entry` before and after `logged`. */
function subtractInterval(entry: DutyEntry, logged: DutyEntry): DutyEntry[] {
  if (!hasOverlap(entry, logged)) {
    return [entry];
  }
  return [
    { ...entry, end: logged.start },
    { ...entry, start: logged.end },
  ].filter(part => getDurationMs(part) > 0);
}

/** Counts as worked the part of each scheduled shift that is not logged already. */
export function assumeScheduleWorked(
  entries: readonly DutyEntry[],
): DutyEntry[] {
  const countedEntries = entries.filter(isCounted);
  const lastLoggedMs = Math.max(
    ...countedEntries.map(entry => Date.parse(entry.end)),
  );
  const assumedEntries = entries
    .filter(entry => entry.status === 'scheduled')
    .flatMap(entry => {
      let parts: DutyEntry[] = [{ ...entry, status: 'pending' }];
      if (Date.parse(entry.start) < lastLoggedMs) {
        for (const logged of countedEntries) {
          parts = parts.flatMap(part => subtractInterval(part, logged));
        }
      }
      return parts;
    });
  return [...countedEntries, ...assumedEntries];
}

/** Returns the violations that would include a shift scheduled from `today` on. */
export function findUpcomingViolations(
  entries: readonly DutyEntry[],
  today: string,
): Violation[] {
  const upcomingIds = entries
    .filter(entry => entry.status === 'scheduled' && entry.date >= today)
    .map(entry => entry.id);
  if (upcomingIds.length === 0) {
    return [];
  }
  return findViolations(assumeScheduleWorked(entries)).filter(violation =>
    violation.entryIds.some(id => upcomingIds.includes(id)),
  );
}
