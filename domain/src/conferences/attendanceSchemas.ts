import { z } from 'zod';
import { roleSchema } from '../auth';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../common';
import { conferenceFieldsSchema, conferenceSchema } from './schemas';

/** The capacity of the largest QR code. */
const MAX_PAYLOAD_LENGTH = 7089;

export const attendanceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  conferenceId: idSchema,
  scannedAt: instantSchema.describe(
    'The start of the conference if `source` is `manual`.',
  ),
  receivedAt: instantSchema,
  source: z.enum(['scan', 'manual']),
  syncedLate: z.boolean().describe('The scan arrived after its code expired.'),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** Embeds the conference, which a trainee cannot read and which may be deleted. */
const attendanceRecordSchema = attendanceSchema.extend({
  conference: conferenceFieldsSchema,
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;

export const attendancePageSchema = createPageSchema(attendanceRecordSchema);

export const scanRequestSchema = z.object({
  payload: z.string().max(MAX_PAYLOAD_LENGTH),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;

export const scanResultSchema = z.object({
  outcome: z.enum(['recorded', 'duplicate']),
  message: z.string(),
  attendance: attendanceRecordSchema,
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const attendanceCorrectionSchema = z.object({
  userId: idSchema,
  action: z.enum(['add', 'remove']),
  reason: createTextSchema(300).min(1, 'Give a reason.'),
});
export type AttendanceCorrection = z.infer<typeof attendanceCorrectionSchema>;

const conferenceRosterEntrySchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  role: roleSchema,
  attendance: attendanceSchema.nullable(),
  lastCorrection: attendanceCorrectionSchema.nullable(),
});
export type ConferenceRosterEntry = z.infer<typeof conferenceRosterEntrySchema>;

export const conferenceRosterSchema = z.object({
  conference: conferenceSchema,
  entries: z.array(conferenceRosterEntrySchema),
});
export type ConferenceRoster = z.infer<typeof conferenceRosterSchema>;

export const SYNCED_LATE_LABEL = 'Synced late';
