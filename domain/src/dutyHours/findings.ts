// What violations and cautions have in common.
import { getDateBounds } from '../common';
import type { DutyEntry, Violation } from './schemas';
import type { DutyWindow, WorkDay } from './windows';

export interface Finding<Rule> extends Omit<Violation, 'rule'> {
  rule: Rule;
}

export interface WindowRule<Rule> {
  rule: Rule;
  limit: number;
  /** Whether `limit` is the largest or the smallest value that passes. */
  bound: 'max' | 'min';
  measure(window: DutyWindow): number;
}

export function buildFinding<Rule>(
  rule: Rule,
  limit: number,
  measured: number,
  entries: readonly DutyEntry[],
): Finding<Rule> {
  const period = getDateBounds(entries.map(entry => entry.date));
  return {
    rule,
    periodStart: period.from,
    periodEnd: period.to,
    measured,
    limit,
    entryIds: entries.map(entry => entry.id),
  };
}

/** Groups chronological windows that share a work day. */
function groupOverlappingWindows(
  windows: readonly DutyWindow[],
): DutyWindow[][] {
  const groups: DutyWindow[][] = [];
  let previousEndIndex = 0;
  for (const window of windows) {
    if (window.startIndex < previousEndIndex) {
      groups[groups.length - 1].push(window);
    } else {
      groups.push([window]);
    }
    previousEndIndex = window.endIndex;
  }
  return groups;
}

/** Overlapping windows that fail are one finding, with the worst window's value. */
export function applyWindowRule<Rule>(
  { rule, limit, bound, measure }: WindowRule<Rule>,
  windows: readonly DutyWindow[],
  workDays: readonly WorkDay[],
): Finding<Rule>[] {
  const failingWindows = windows.filter(window =>
    bound === 'max' ? measure(window) > limit : measure(window) < limit,
  );
  return groupOverlappingWindows(failingWindows).map(group => {
    const values = group.map(measure);
    const worstValue =
      bound === 'max' ? Math.max(...values) : Math.min(...values);
    const entries = workDays
      .slice(group[0].startIndex, group[group.length - 1].endIndex)
      .flatMap(day => day.entries);
    return buildFinding(rule, limit, worstValue, entries);
  });
}
