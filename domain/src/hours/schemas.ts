import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  errorBodySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  recordVersionSchema,
  versionSchema,
} from '../common';

export const HOUR_TYPES = ['clinical', 'moonlighting', 'at_home_call'] as const;
export const hourTypeSchema = z.enum(HOUR_TYPES);
export type HourType = z.infer<typeof hourTypeSchema>;

export const hourStatusSchema = z.enum([
  'scheduled',
  'pending',
  'approved',
  'did_not_work',
]);
export type HourStatus = z.infer<typeof hourStatusSchema>;

/** The fields that a client may set. Unknown keys, such as status, are stripped. */
export const hourFieldsSchema = z.object({
  date: dateSchema,
  start: instantSchema,
  end: instantSchema,
  locationId: idSchema,
  type: hourTypeSchema,
});
export type HourFields = z.infer<typeof hourFieldsSchema>;

export const newHourEntrySchema = hourFieldsSchema.extend({ id: idSchema });
export type NewHourEntry = z.infer<typeof newHourEntrySchema>;

export const hourEntryUpdateSchema = hourFieldsSchema.extend({
  version: versionSchema,
});
export type HourEntryUpdate = z.infer<typeof hourEntryUpdateSchema>;

export const hourEntrySchema = newHourEntrySchema.extend({
  userId: idSchema,
  source: z.enum(['manual', 'scheduled']),
  status: hourStatusSchema,
  version: versionSchema,
  updatedAt: instantSchema,
});
export type HourEntry = z.infer<typeof hourEntrySchema>;

export const hourEntryPageSchema = createPageSchema(hourEntrySchema);

export const hourEntryQuerySchema = pageQuerySchema.extend({
  from: dateSchema.optional().describe('Defaults to 13 days before today.'),
  to: dateSchema.optional().describe('At most 2 days after today (default).'),
});
export type HourEntryQuery = z.infer<typeof hourEntryQuerySchema>;

export const batchApprovalRequestSchema = z.object({
  entries: z.array(recordVersionSchema).max(500),
});
export type BatchApprovalRequest = z.infer<typeof batchApprovalRequestSchema>;

export const batchApprovalResultSchema = z.object({
  approved: z.array(hourEntrySchema),
  failed: z.array(recordVersionSchema.extend({ error: errorBodySchema })),
});
export type BatchApprovalResult = z.infer<typeof batchApprovalResultSchema>;
