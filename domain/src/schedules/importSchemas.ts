import { z } from 'zod';
import { ApiError } from '../common';

export const MAX_SCHEDULE_FILE_MB = 5;
export const MAX_SCHEDULE_FILE_BYTES = MAX_SCHEDULE_FILE_MB * 1024 * 1024;
export const MAX_SCHEDULE_ROWS = 20_000;

/** The error code that asks for the upload to be repeated with `dateOrder`. */
export const AMBIGUOUS_DATE_ORDER = 'ambiguous_date_order';

const dateOrderSchema = z.enum(['month_first', 'day_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const scheduleImportQuerySchema = z.object({
  dateOrder: dateOrderSchema
    .optional()
    .describe('Used only if every date of the file fits both orders.'),
});
export type ScheduleImportQuery = z.infer<typeof scheduleImportQuerySchema>;

export const SCHEDULE_FILE_FORMATS = ['xlsx', 'csv'] as const;
export type ScheduleFileFormat = (typeof SCHEDULE_FILE_FORMATS)[number];

export const scheduleTemplateQuerySchema = z.object({
  format: z.enum(SCHEDULE_FILE_FORMATS).default('xlsx'),
});
export type ScheduleTemplateQuery = z.infer<typeof scheduleTemplateQuerySchema>;

export function createScheduleFileSizeError(): ApiError {
  return new ApiError(
    413,
    'too_large',
    `This file is larger than ${MAX_SCHEDULE_FILE_MB} MB. Import one block at a time.`,
  );
}
