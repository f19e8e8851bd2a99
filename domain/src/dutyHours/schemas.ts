import { z } from 'zod';
import { createPageSchema, dateSchema, idSchema } from '../common';
import { hourEntrySchema, type HourEntry } from '../hours';

/** The fields of an hour entry that the duty-hour rules read. */
export type DutyEntry = Pick<
  HourEntry,
  'id' | 'date' | 'start' | 'end' | 'type' | 'status'
>;

export const dutyRuleSchema = z.enum([
  'weekly_80',
  'continuous_24_4',
  'day_off_1_in_7',
  'rest_8',
]);
export type DutyRule = z.infer<typeof dutyRuleSchema>;

export const violationSchema = z.object({
  rule: dutyRuleSchema,
  periodStart: dateSchema,
  periodEnd: dateSchema,
  measured: z.number(),
  limit: z.number(),
  entryIds: z.array(idSchema),
});
export type Violation = z.infer<typeof violationSchema>;

export const violationRecordSchema = violationSchema.extend({
  id: idSchema,
  userId: idSchema,
  entries: z.array(hourEntrySchema),
});
export type ViolationRecord = z.infer<typeof violationRecordSchema>;

export const violationPageSchema = createPageSchema(violationRecordSchema);
