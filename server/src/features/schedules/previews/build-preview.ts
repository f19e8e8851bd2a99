import type {
  AssignedShift,
  HourFields,
  PreviewShift,
  ScheduleDraft,
  SchedulePreview,
} from '@wardtally/domain';
import { ShiftTimeConverter } from '../shift-time-converter';
import { computeChecksum, countShifts, type TraineePlan } from './plans';

function buildTraineePreview(
  { trainee, shifts, withdrawn, conflicts, forecast }: TraineePlan,
  converter: ShiftTimeConverter,
): Pick<SchedulePreview, 'shifts' | 'problems' | 'forecast'> {
  const { id: userId, fullName: traineeName } = trainee;
  const buildShift = (id: string, fields: HourFields): AssignedShift => ({
    id,
    userId,
    traineeName,
    ...converter.toZonedShift(fields),
  });

  const listedShifts = shifts.map(({ change, shift, entry }): PreviewShift => ({
    row: shift.row,
    change,
    status: entry?.status ?? 'scheduled',
    previous: change === 'changed' ? converter.toZonedShift(entry) : undefined,
    ...buildShift(entry?.id ?? shift.id, shift),
  }));
  const withdrawnShifts = withdrawn.map((entry): PreviewShift => ({
    change: 'withdrawn',
    status: entry.status,
    ...buildShift(entry.id, entry),
  }));
  return {
    shifts: [...withdrawnShifts, ...listedShifts],
    problems: conflicts.map(({ shift, message }) => ({
      row: shift.row,
      message,
      shift: buildShift(shift.id, shift),
    })),
    forecast: forecast.map(violation => ({
      userId,
      traineeName,
      ...violation,
    })),
  };
}

/** Withdrawn shifts have no row, and come first. */
function compareRows(
  first: { row?: number },
  second: { row?: number },
): number {
  return (first.row ?? 0) - (second.row ?? 0);
}

export function buildPreview(
  id: string,
  {
    unreadableRows = [],
    withdrawsOmitted = false,
    hasCorrections = false,
  }: ScheduleDraft,
  plans: readonly TraineePlan[],
  timeZone: string,
): SchedulePreview {
  const converter = new ShiftTimeConverter(timeZone);
  const parts = plans.map(plan => buildTraineePreview(plan, converter));
  return {
    id,
    checksum: computeChecksum(plans),
    counts: countShifts(plans),
    shifts: parts.flatMap(part => part.shifts).sort(compareRows),
    problems: [...unreadableRows, ...parts.flatMap(part => part.problems)].sort(
      compareRows,
    ),
    forecast: parts.flatMap(part => part.forecast),
    omittedCount: plans.flatMap(plan => plan.omitted).length,
    withdrawsOmitted,
    hasCorrections,
  };
}
