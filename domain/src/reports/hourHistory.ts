import { z } from 'zod';
import { createPageSchema, instantSchema } from '../common';
import { hourFieldsSchema, hourStatusSchema } from '../hours';

const hourSnapshotSchema = hourFieldsSchema.extend({
  status: hourStatusSchema,
});
export type HourSnapshot = z.infer<typeof hourSnapshotSchema>;

const hourHistoryEventSchema = z.object({
  id: z.int(),
  action: z.string().describe('For example `hour_entry.approve`.'),
  actorName: z.string(),
  before: hourSnapshotSchema.nullable(),
  after: hourSnapshotSchema.nullable(),
  savedAt: instantSchema.describe('When it was saved on the device.'),
  receivedAt: instantSchema,
});
export type HourHistoryEvent = z.infer<typeof hourHistoryEventSchema>;

export const hourHistoryPageSchema = createPageSchema(hourHistoryEventSchema);
