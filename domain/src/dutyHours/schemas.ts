import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../common';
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
  explanation: z.string().nullable(),
});
export type ViolationRecord = z.infer<typeof violationRecordSchema>;

export const violationPageSchema = createPageSchema(violationRecordSchema);

export const violationExplanationSchema = z.object({
  rule: dutyRuleSchema,
  entryIds: z.array(idSchema).min(1).max(10_000),
  text: createTextSchema(2000).describe('Empty to remove the explanation.'),
});
export type ViolationExplanation = z.infer<typeof violationExplanationSchema>;

export const cautionSchema = violationSchema.extend({
  rule: z.enum([
    'full_days_off',
    'rest_14_after_24',
    'long_shift_count',
    'weekly_80_without_leave',
    'day_off_without_leave',
  ]),
});
export type Caution = z.infer<typeof cautionSchema>;
export type CautionRule = Caution['rule'];
