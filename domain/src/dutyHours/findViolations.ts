import { isCounted } from '../hours';
import { applyWindowRule, buildFinding, type WindowRule } from './findings';
import { DUTY_LIMITS } from './limits';
import type { DutyEntry, DutyRule, Violation } from './schemas';
import {
  groupShifts,
  measureGapHours,
  measureShiftHours,
  type Shift,
} from './shifts';
import { groupWorkDays, listWindows } from './windows';

export const WEEKLY_HOURS_RULE: WindowRule<DutyRule> = {
  rule: 'weekly_80',
  limit: DUTY_LIMITS.weekly_80,
  bound: 'max',
  measure: window => window.meanWeeklyHours,
};

export const DAYS_OFF_RULE: WindowRule<DutyRule> = {
  rule: 'day_off_1_in_7',
  limit: DUTY_LIMITS.day_off_1_in_7,
  bound: 'min',
  measure: window => window.daysOff,
};

function findContinuousDutyViolations(shifts: readonly Shift[]): Violation[] {
  const limit = DUTY_LIMITS.continuous_24_4;
  return shifts
    .filter(shift => measureShiftHours(shift) > limit)
    .map(shift =>
      buildFinding(
        'continuous_24_4',
        limit,
        measureShiftHours(shift),
        shift.entries,
      ),
    );
}

function findRestViolations(shifts: readonly Shift[]): Violation[] {
  const limit = DUTY_LIMITS.rest_8;
  const violations: Violation[] = [];
  for (let index = 1; index < shifts.length; index += 1) {
    const previous = shifts[index - 1];
    const next = shifts[index];
    const restHours = measureGapHours(previous, next);
    if (restHours < limit) {
      const lastEntry = previous.entries[previous.entries.length - 1];
      violations.push(
        buildFinding('rest_8', limit, restHours, [lastEntry, next.entries[0]]),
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
    ...applyWindowRule(WEEKLY_HOURS_RULE, windows, workDays),
    ...findContinuousDutyViolations(shifts),
    ...applyWindowRule(DAYS_OFF_RULE, windows, workDays),
    ...findRestViolations(shifts),
  ];
}
