import { z } from 'zod';
import {
  addDays,
  countDaysBetween,
  dateSchema,
  idSchema,
  listDates,
  type DateRange,
} from '../common';
import { MAX_SCHEDULE_ROWS } from './importSchemas';
import { shiftFieldsSchema } from './schemas';

const MAX_REPEAT_DAYS = 366;

/** Returns 1 for Monday through 7 for Sunday. */
function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getScheduleWeek(date: string): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, 6) };
}

const shiftRepeatSchema = z.object({
  lastDate: dateSchema,
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one weekday.')
    .max(7)
    .describe('1 is Monday and 7 is Sunday.'),
});
export type ShiftRepeat = z.infer<typeof shiftRepeatSchema>;

export function listShiftDates(date: string, repeat?: ShiftRepeat): string[] {
  if (!repeat) {
    return [date];
  }
  return listDates({ from: date, to: repeat.lastDate }).filter(candidate =>
    repeat.weekdays.includes(getIsoWeekday(candidate)),
  );
}

function getRepeatError(
  date: string,
  repeat: ShiftRepeat,
  traineeCount: number,
): string | undefined {
  if (repeat.lastDate < date) {
    return 'The last date cannot be before the first date.';
  }
  if (countDaysBetween(date, repeat.lastDate) > MAX_REPEAT_DAYS) {
    return 'A shift can repeat for at most a year.';
  }
  const dateCount = listShiftDates(date, repeat).length;
  if (dateCount === 0 && repeat.weekdays.length > 0) {
    return 'None of the chosen weekdays falls between these dates.';
  }
  if (dateCount * traineeCount > MAX_SCHEDULE_ROWS) {
    return 'These are too many shifts to publish at once. Choose an earlier last date.';
  }
  return undefined;
}

/** One shift for several trainees: on `date`, or repeated from `date` on. */
export const shiftPatternSchema = shiftFieldsSchema
  .extend({
    userIds: z.array(idSchema).min(1, 'Choose at least one trainee.').max(1000),
    repeat: shiftRepeatSchema.optional(),
  })
  .superRefine(({ date, repeat, userIds }, context) => {
    const message = repeat && getRepeatError(date, repeat, userIds.length);
    if (message) {
      context.addIssue({
        code: 'custom',
        path: ['repeat', 'lastDate'],
        message,
      });
    }
  });
export type ShiftPattern = z.infer<typeof shiftPatternSchema>;
