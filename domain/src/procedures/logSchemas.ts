import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  errorBodySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  recordVersionSchema,
  versionSchema,
} from '../common';
import {
  logFieldSchema,
  logFieldsVersionSchema,
  logFieldValuesSchema,
} from './logFields';

const MAX_BATCH_CONFIRMATIONS = 500;

export const PROCEDURE_LOG_STATUSES = [
  'pending',
  'confirmed',
  'rejected',
] as const;
const statusSchema = z.enum(PROCEDURE_LOG_STATUSES);
export type ProcedureLogStatus = z.infer<typeof statusSchema>;

/** What a client may set. Unknown keys, such as status, are stripped. */
const inputSchema = z.object({
  procedureId: idSchema,
  locationId: idSchema,
  performedAt: instantSchema,
  fields: logFieldValuesSchema,
  observerId: idSchema,
});
export type ProcedureLogInput = z.infer<typeof inputSchema>;

export const newProcedureLogSchema = inputSchema.extend({
  id: idSchema,
  fieldsVersion: logFieldsVersionSchema
    .optional()
    .describe('The logFieldsVersion of the form; defaults to the current one.'),
});
export type NewProcedureLog = z.infer<typeof newProcedureLogSchema>;

export const procedureLogUpdateSchema = inputSchema.extend({
  version: versionSchema,
});
export type ProcedureLogUpdate = z.infer<typeof procedureLogUpdateSchema>;

export const procedureLogSchema = inputSchema.extend({
  id: idSchema,
  userId: idSchema,
  traineeName: z.string(),
  observerName: z.string(),
  departmentId: idSchema.describe('The department that the log credits.'),
  fieldsVersion: logFieldsVersionSchema,
  fieldDefinitions: z.array(logFieldSchema),
  status: statusSchema,
  rejectReason: z.string().nullable(),
  version: versionSchema,
  updatedAt: instantSchema,
});
export type ProcedureLog = z.infer<typeof procedureLogSchema>;

export const procedureLogPageSchema = createPageSchema(procedureLogSchema);

export const procedureLogQuerySchema = pageQuerySchema.extend({
  status: statusSchema.optional(),
  procedureId: idSchema.optional(),
  departmentId: idSchema.optional(),
});
export type ProcedureLogQuery = z.infer<typeof procedureLogQuerySchema>;
export type ProcedureLogFilter = Omit<ProcedureLogQuery, 'cursor'>;

/** What the app stores for its badges and for use offline. */
export const procedureLogOverviewSchema = z.object({
  logs: z
    .array(procedureLogSchema)
    .describe('The first page of each status; for faculty, of pending only.'),
  actionableStatus: statusSchema.describe(
    'Rejected for a trainee, and pending for faculty.',
  ),
  actionableCount: z.int().describe('The number of logs with that status.'),
});
export type ProcedureLogOverview = z.infer<typeof procedureLogOverviewSchema>;

export const logRejectionSchema = z.object({
  version: versionSchema,
  reason: createTextSchema(500).min(1, 'Enter a reason.'),
});
export type LogRejection = z.infer<typeof logRejectionSchema>;

export const batchConfirmationRequestSchema = z.object({
  logs: z.array(recordVersionSchema).max(MAX_BATCH_CONFIRMATIONS),
});
export type BatchConfirmationRequest = z.infer<
  typeof batchConfirmationRequestSchema
>;

export const batchConfirmationResultSchema = z.object({
  confirmed: z.array(procedureLogSchema),
  failed: z.array(recordVersionSchema.extend({ error: errorBodySchema })),
});
export type BatchConfirmationResult = z.infer<
  typeof batchConfirmationResultSchema
>;
