import {
  formatCount,
  matchesSearch,
  type PreviewShift,
  type SchedulePreview,
  type ShiftChange,
  type ShiftCounts,
} from '@wardtally/domain';
import type { PreviewItem } from '../../types/schedules';

export type ChangeFilter = ShiftChange | 'all';

export function countChanges(counts: ShiftCounts): number {
  return counts.new + counts.changed + counts.withdrawn;
}

export function isCorrectable(
  shift: PreviewShift,
): shift is PreviewShift & { row: number } {
  return shift.row !== undefined && shift.status === 'scheduled';
}

/** Lists the forecast, each violation with its shifts, and then the problems. */
export function listWarningItems({
  shifts,
  forecast,
  problems,
}: SchedulePreview): PreviewItem[] {
  const shiftsById = new Map(shifts.map(shift => [shift.id, shift]));
  return [
    ...forecast.map((violation): PreviewItem => ({
      key: `${violation.rule}-${violation.entryIds[0]}`,
      kind: 'violation',
      violation,
      shifts: violation.entryIds.flatMap(id => shiftsById.get(id) ?? []),
    })),
    ...problems.map((problem): PreviewItem => ({
      key: `row-${problem.row}`,
      kind: 'problem',
      problem,
    })),
  ];
}

export function listShiftItems(
  { shifts }: SchedulePreview,
  filter: ChangeFilter,
  searchText: string,
): PreviewItem[] {
  const names = [...new Set(shifts.map(shift => shift.traineeName))];
  const matchingNames = new Set(
    names.filter(name => matchesSearch(name, searchText)),
  );
  return shifts
    .filter(shift => filter === 'all' || shift.change === filter)
    .filter(shift => matchingNames.has(shift.traineeName))
    .map(shift => ({ key: shift.id, kind: 'shift', shift }));
}

/** Returns the empty string if there is nothing to warn about. */
export function describeWarnings({
  forecast,
  problems,
}: SchedulePreview): string {
  const traineeCount = new Set(forecast.map(({ userId }) => userId)).size;
  const sentences: string[] = [];
  if (traineeCount > 0) {
    sentences.push(
      `${formatCount(traineeCount, 'trainee')} would break a duty-hour rule.`,
    );
  }
  if (problems.length > 0) {
    sentences.push(
      `${formatCount(problems.length, 'shift has', 'shifts have')} a problem and will be left out.`,
    );
  }
  return sentences.join('\n');
}
