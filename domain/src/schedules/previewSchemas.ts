import { z } from 'zod';
import { idSchema } from '../common';
import { violationSchema } from '../dutyHours';
import { hourStatusSchema } from '../hours';
import {
  assignedShiftSchema,
  shiftFieldsSchema,
  zonedShiftSchema,
} from './schemas';

/** The error code of a publication whose effect differs from its preview. */
export const SCHEDULE_PREVIEW_OUTDATED = 'preview_outdated';

export const SHIFT_CHANGES = [
  'new',
  'changed',
  'withdrawn',
  'unchanged',
] as const;
const shiftChangeSchema = z.enum(SHIFT_CHANGES);
export type ShiftChange = z.infer<typeof shiftChangeSchema>;

export const shiftCountsSchema = z.record(shiftChangeSchema, z.int());
export type ShiftCounts = z.infer<typeof shiftCountsSchema>;

const rowSchema = z
  .int32()
  .min(1)
  .describe('The row of the file, or the position of a typed shift.');

const previewShiftSchema = assignedShiftSchema.extend({
  row: rowSchema.optional().describe('A withdrawn shift has no row.'),
  change: shiftChangeSchema,
  status: hourStatusSchema,
  previous: zonedShiftSchema.optional().describe('Set for a changed shift.'),
});
export type PreviewShift = z.infer<typeof previewShiftSchema>;

const scheduleProblemSchema = z.object({
  row: rowSchema,
  message: z.string(),
  shift: assignedShiftSchema
    .optional()
    .describe('Set if the row was readable.'),
});
export type ScheduleProblem = z.infer<typeof scheduleProblemSchema>;

const scheduleViolationSchema = violationSchema.extend({
  userId: idSchema,
  traineeName: z.string(),
});
export type ScheduleViolation = z.infer<typeof scheduleViolationSchema>;

export const schedulePreviewSchema = z.object({
  id: idSchema,
  checksum: z.string().describe('Identifies the effect of publishing.'),
  counts: shiftCountsSchema,
  shifts: z.array(previewShiftSchema),
  problems: z
    .array(scheduleProblemSchema)
    .describe('The rows that publishing skips.'),
  forecast: z.array(scheduleViolationSchema),
  omittedCount: z
    .int()
    .describe(
      'Scheduled shifts of the trainees and dates of a file that it does not list.',
    ),
  withdrawsOmitted: z.boolean(),
  hasCorrections: z.boolean(),
});
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;

export const scheduleCorrectionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('edit_row'),
    row: rowSchema,
    fields: shiftFieldsSchema,
  }),
  z.object({ kind: z.literal('remove_row'), row: rowSchema }),
  z.object({ kind: z.literal('withdraw_omitted'), isEnabled: z.boolean() }),
]);
export type ScheduleCorrection = z.infer<typeof scheduleCorrectionSchema>;

export const schedulePublicationSchema = z.object({
  checksum: z.string().max(100).describe('From the preview that was reviewed.'),
});
export type SchedulePublication = z.infer<typeof schedulePublicationSchema>;
