import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';
import { programMemberSchema } from './people';
import { roleSchema } from './schemas';

const MAX_ENROLMENT_EMAILS = 200;

export const enrolmentRequestSchema = z.object({
  // Any text is accepted, so that one typo does not reject the whole list.
  emails: z
    .array(createTextSchema(500))
    .min(1, 'Enter at least one email address.')
    .max(
      MAX_ENROLMENT_EMAILS,
      `Add at most ${MAX_ENROLMENT_EMAILS} people at a time.`,
    ),
  role: roleSchema,
  homeDepartmentId: idSchema,
});
export type EnrolmentRequest = z.infer<typeof enrolmentRequestSchema>;

const enrolmentOutcomeSchema = z.enum([
  'added',
  'reactivated',
  'already_member',
  'in_another_program',
  'not_in_directory',
  'invalid_email',
]);
export type EnrolmentOutcome = z.infer<typeof enrolmentOutcomeSchema>;

const enrolmentResultSchema = z.object({
  email: z.string().describe('As given in the request.'),
  outcome: enrolmentOutcomeSchema,
  member: programMemberSchema
    .optional()
    .describe('Set if the person is now a member of the program.'),
});
export type EnrolmentResult = z.infer<typeof enrolmentResultSchema>;

export const enrolmentResponseSchema = z.object({
  results: z.array(enrolmentResultSchema).describe('In the order of `emails`.'),
});
export type EnrolmentResponse = z.infer<typeof enrolmentResponseSchema>;
