import { randomUUID } from 'node:crypto';
import {
  ApiError,
  createNotFoundError,
  formatMonthDay,
  listShiftDates,
  type HourFields,
  type ScheduleCorrection,
  type ScheduleDraft,
  type ShiftFields,
  type ShiftPattern,
} from '@wardtally/domain';
import { ShiftTimeConverter } from '../shift-time-converter';

/** A clock change can make one date of a pattern too long, so the error names it. */
function convertOccurrence(
  fields: ShiftFields,
  converter: ShiftTimeConverter,
): HourFields {
  try {
    return converter.toHourFields(fields);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'invalid_duration') {
      const message = `${formatMonthDay(fields.date)}: ${error.message}`;
      throw new ApiError(error.status, error.code, message);
    }
    throw error;
  }
}

export function buildPatternDraft(
  pattern: ShiftPattern,
  timeZone: string,
): ScheduleDraft {
  const converter = new ShiftTimeConverter(timeZone);
  const userIds = [...new Set(pattern.userIds)];
  const shifts = listShiftDates(pattern.date, pattern.repeat)
    .map(date => convertOccurrence({ ...pattern, date }, converter))
    .flatMap(fields => userIds.map(userId => ({ userId, ...fields })))
    .map((shift, index) => ({ id: randomUUID(), row: index + 1, ...shift }));
  return { source: 'form', shifts };
}

export function applyCorrection(
  draft: ScheduleDraft,
  correction: ScheduleCorrection,
  timeZone: string,
): ScheduleDraft {
  if (correction.kind === 'withdraw_omitted') {
    return { ...draft, withdrawsOmitted: correction.isEnabled };
  }
  const index = draft.shifts.findIndex(shift => shift.row === correction.row);
  if (index === -1) {
    throw createNotFoundError('row');
  }
  const shifts =
    correction.kind === 'remove_row'
      ? draft.shifts.toSpliced(index, 1)
      : draft.shifts.with(index, {
          ...draft.shifts[index],
          ...new ShiftTimeConverter(timeZone).toHourFields(correction.fields),
        });
  return { ...draft, shifts, hasCorrections: true };
}
