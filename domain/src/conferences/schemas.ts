import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionQuerySchema,
  versionSchema,
} from '../common';

export const conferenceFieldsSchema = z.object({
  title: createTextSchema(120).min(1, 'Enter a title.'),
  start: instantSchema,
  end: instantSchema,
  locationId: idSchema,
});
export type ConferenceFields = z.infer<typeof conferenceFieldsSchema>;

export const newConferenceSchema = conferenceFieldsSchema.extend({
  id: idSchema,
  repeatUntil: dateSchema
    .optional()
    .describe('Also creates a conference each week, up to this date.'),
});
export type NewConference = z.infer<typeof newConferenceSchema>;

const seriesScopeSchema = z
  .enum(['single', 'following'])
  .describe('`following` includes the later weeks of the series.');
export type ConferenceSeriesScope = z.infer<typeof seriesScopeSchema>;

export const conferenceUpdateSchema = conferenceFieldsSchema.extend({
  version: versionSchema.optional(),
  scope: seriesScopeSchema.optional(),
});
export type ConferenceUpdate = z.infer<typeof conferenceUpdateSchema>;

export const conferenceDeletionSchema = versionQuerySchema
  .extend({ scope: seriesScopeSchema })
  .partial();
export type ConferenceDeletion = z.infer<typeof conferenceDeletionSchema>;

export const conferenceSchema = conferenceFieldsSchema.extend({
  id: idSchema,
  programId: idSchema,
  seriesId: idSchema.nullable(),
  attendeeCount: z.int(),
  version: versionSchema,
});
export type Conference = z.infer<typeof conferenceSchema>;

export const conferencePageSchema = createPageSchema(conferenceSchema);

const conferencePeriodSchema = z.enum(['upcoming', 'past']);
export type ConferencePeriod = z.infer<typeof conferencePeriodSchema>;

export const conferenceQuerySchema = pageQuerySchema.extend({
  period: conferencePeriodSchema
    .optional()
    .describe('`upcoming` includes those under way. Defaults to both.'),
});
export type ConferenceQuery = z.infer<typeof conferenceQuerySchema>;

const scanWindowStatusSchema = z.enum(['not_open', 'open', 'closed']);
export type ScanWindowStatus = z.infer<typeof scanWindowStatusSchema>;

export const conferenceCodeSchema = z.object({
  payload: z.string(),
  secondsLeft: z.int().describe('Until the next code, rounded up.'),
  windowStatus: scanWindowStatusSchema,
  attendeeCount: z.int(),
});
export type ConferenceCode = z.infer<typeof conferenceCodeSchema>;

export const projectorLinkSchema = z.object({ url: z.string() });
export type ProjectorLink = z.infer<typeof projectorLinkSchema>;
