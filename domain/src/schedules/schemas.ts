import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionSchema,
} from '../common';
import { hourStatusSchema, hourTypeSchema } from '../hours';

const wallTimeSchema = z.iso
  .time({ precision: z.TimePrecision.Minute })
  .describe('HH:mm in the time zone of the program.');

/** A shift as the coordinator enters it: in the program's time zone. */
export const shiftFieldsSchema = z.object({
  date: dateSchema,
  startTime: wallTimeSchema,
  endTime: wallTimeSchema,
  endDayOffset: z
    .int()
    .min(0)
    .max(2)
    .describe('Days from `date` to the date of the end.'),
  locationId: idSchema,
  type: hourTypeSchema,
});
export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

/** A shift with both its wall times and its instants. */
export const zonedShiftSchema = shiftFieldsSchema.extend({
  start: instantSchema,
  end: instantSchema,
});
export type ZonedShift = z.infer<typeof zonedShiftSchema>;

export const assignedShiftSchema = zonedShiftSchema.extend({
  id: idSchema.describe('The id of the hour entry.'),
  userId: idSchema,
  traineeName: z.string(),
});
export type AssignedShift = z.infer<typeof assignedShiftSchema>;

export const scheduleShiftSchema = assignedShiftSchema.extend({
  status: hourStatusSchema,
  version: versionSchema,
});
export type ScheduleShift = z.infer<typeof scheduleShiftSchema>;

export const scheduleShiftPageSchema = createPageSchema(scheduleShiftSchema);

export const scheduleShiftQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional().describe('Defaults to today.'),
  to: dateSchema.optional(),
  userId: idSchema.optional(),
});
export type ScheduleShiftQuery = z.infer<typeof scheduleShiftQuerySchema>;

export const shiftEditSchema = shiftFieldsSchema.extend({
  version: versionSchema,
});
export type ShiftEdit = z.infer<typeof shiftEditSchema>;
