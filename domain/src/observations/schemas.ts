import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  versionSchema,
} from '../common';
import { MAX_EPA_LEVELS } from './epas';

export const MAX_OBSERVATION_COMMENT_LENGTH = 2000;
const MIN_SUPERVISOR_NAME_LENGTH = 3;
const LEVEL_MESSAGE = 'Choose a level.';

export const observationRatingSchema = z.object({
  level: z
    .int(LEVEL_MESSAGE)
    .min(1, LEVEL_MESSAGE)
    .max(MAX_EPA_LEVELS, LEVEL_MESSAGE)
    .describe('A position in the levels of the EPA, starting at 1.'),
  comment: createTextSchema(MAX_OBSERVATION_COMMENT_LENGTH).default(''),
});
export type ObservationRating = z.infer<typeof observationRatingSchema>;

/** What a supervisor enters on the trainee's device. */
export const attestedRatingSchema = observationRatingSchema.extend({
  supervisorName: createTextSchema(100).min(
    MIN_SUPERVISOR_NAME_LENGTH,
    `Type your name, with at least ${MIN_SUPERVISOR_NAME_LENGTH} characters.`,
  ),
  attested: z
    .boolean()
    .refine(Boolean, 'Tick the box to confirm that you observed this.'),
});
export type AttestedRating = z.infer<typeof attestedRatingSchema>;

const observationIdentitySchema = z.object({
  id: idSchema,
  epaId: idSchema,
  epaVersion: versionSchema
    .optional()
    .describe('The version that the device showed. Defaults to the latest.'),
});

export const newObservationSchema = z.discriminatedUnion('mode', [
  observationIdentitySchema.extend({
    mode: z.literal('on_device'),
    supervisorId: idSchema.nullish(),
    ...attestedRatingSchema.shape,
  }),
  observationIdentitySchema.extend({
    mode: z.literal('request'),
    supervisorId: idSchema,
  }),
]);
export type NewObservation = z.infer<typeof newObservationSchema>;

export const observationSchema = z.object({
  id: idSchema,
  traineeId: idSchema,
  traineeName: z.string(),
  epaId: idSchema,
  epaVersion: versionSchema,
  epaCode: z.string(),
  epaTitle: z.string(),
  levels: z.array(z.string()).describe('The levels at epaVersion.'),
  supervisorId: idSchema.nullable(),
  supervisorName: z.string(),
  mode: z.enum(['on_device', 'request']),
  status: z.enum(['requested', 'completed']),
  level: z.int().nullable(),
  comment: z.string(),
  attested: z.boolean(),
  observedAt: instantSchema.describe('When the trainee saved it.'),
  receivedAt: instantSchema,
  expiresAt: instantSchema
    .nullable()
    .describe('The deadline to complete a request or to dispute a rating.'),
  completedAt: instantSchema.nullable(),
  disputedAt: instantSchema.nullable(),
  version: versionSchema,
});
export type Observation = z.infer<typeof observationSchema>;

export const observationPageSchema = createPageSchema(observationSchema);

export const observationQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['open', 'closed'])
    .optional()
    .describe('Open requests can still be completed; all else is closed.'),
  traineeId: idSchema.optional(),
});
export type ObservationQuery = z.infer<typeof observationQuerySchema>;
