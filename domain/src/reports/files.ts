import { z } from 'zod';
import { idSchema, normalizeSearchText, type DateRange } from '../common';
import { reportRangeQuerySchema } from './range';

export const PROGRAM_REPORT_KINDS = [
  'hours',
  'violations',
  'procedure-counts',
  'evaluations',
  'observations',
  'attendance',
] as const;
export const programReportKindSchema = z.enum(PROGRAM_REPORT_KINDS);
export type ProgramReportKind = z.infer<typeof programReportKindSchema>;

/** Procedure logs hold field values, which only their trainee may export. */
export const ownReportKindSchema = z.enum(['hours', 'procedure-logs']);
export type OwnReportKind = z.infer<typeof ownReportKindSchema>;

export type SheetReportKind = ProgramReportKind | OwnReportKind;
export type ReportKind = SheetReportKind | 'review-packet';

export const REPORT_SHEET_FORMATS = ['xlsx', 'csv'] as const;
export type ReportSheetFormat = (typeof REPORT_SHEET_FORMATS)[number];

export const ownReportQuerySchema = reportRangeQuerySchema.extend({
  format: z.enum(REPORT_SHEET_FORMATS).default('xlsx'),
});
export type OwnReportQuery = z.infer<typeof ownReportQuerySchema>;

export const programReportQuerySchema = ownReportQuerySchema.extend({
  traineeId: idSchema.optional().describe('Defaults to every trainee.'),
});
export type ProgramReportQuery = z.infer<typeof programReportQuerySchema>;

const MAX_NAME_LENGTH = 60;

/** Builds an ASCII file name without an extension. */
export function buildReportBaseName(
  kind: ReportKind,
  { from, to }: DateRange,
  traineeName = '',
): string {
  const nameWords = normalizeSearchText(traineeName)
    .slice(0, MAX_NAME_LENGTH)
    .match(/[a-z0-9]+/g);
  return [kind, ...(nameWords ?? []), from, 'to', to].join('-');
}
