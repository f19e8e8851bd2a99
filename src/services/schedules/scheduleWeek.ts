import {
  getDurationMs,
  listDates,
  roundToQuarterHours,
  type DateRange,
  type Person,
  type ScheduleShift,
} from '@wardtally/domain';
import type { ScheduleDay, TraineeWeek } from '../../types/schedules';

export function listScheduleDays(
  shifts: readonly ScheduleShift[],
  week: DateRange,
): ScheduleDay[] {
  return listDates(week).map(date => ({
    date,
    shiftCount: shifts.filter(shift => shift.date === date).length,
  }));
}

/** Ordered by start time, then by trainee. */
export function listShiftsOnDate(
  shifts: readonly ScheduleShift[],
  date: string,
): ScheduleShift[] {
  // localeCompare would construct a collator per comparison, which is slow on Hermes.
  const collator = new Intl.Collator();
  return shifts
    .filter(shift => shift.date === date)
    .sort(
      (first, second) =>
        Date.parse(first.start) - Date.parse(second.start) ||
        collator.compare(first.traineeName, second.traineeName),
    );
}

export function listTraineeWeeks(
  shifts: readonly ScheduleShift[],
  trainees: readonly Person[],
): TraineeWeek[] {
  const durationsByUserId = new Map<string, number[]>(
    trainees.map(({ id }) => [id, []]),
  );
  for (const shift of shifts.filter(
    ({ status }) => status !== 'did_not_work',
  )) {
    durationsByUserId.get(shift.userId)?.push(getDurationMs(shift));
  }
  return trainees.map(trainee => {
    const durations = durationsByUserId.get(trainee.id) ?? [];
    return {
      trainee,
      shiftCount: durations.length,
      hours: roundToQuarterHours(
        durations.reduce((total, durationMs) => total + durationMs, 0),
      ),
    };
  });
}
