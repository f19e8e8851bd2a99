import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../common';
import { evaluationAudienceSchema } from './formSchemas';
import { evaluationPairSchema } from './schemas';

const MAX_PAIRS = 2000;

export const newEvaluationAssignmentSchema = z.object({
  id: idSchema,
  formId: idSchema,
  dueAt: dateSchema,
  pairs: z
    .array(evaluationPairSchema)
    .min(1, 'Choose at least one evaluator, and someone else to evaluate.')
    .max(MAX_PAIRS, `Assign at most ${MAX_PAIRS} evaluations at a time.`),
});
export type NewEvaluationAssignment = z.infer<
  typeof newEvaluationAssignmentSchema
>;

/** One bulk assignment. It holds counts only, so it names no evaluator. */
export const evaluationAssignmentSchema = z.object({
  id: idSchema,
  formId: idSchema,
  formName: z.string(),
  audience: evaluationAudienceSchema,
  dueAt: dateSchema,
  remindedAt: instantSchema.nullable(),
  totalCount: z
    .int()
    .describe('Omits pairs that already had this form with this due date.'),
  completedCount: z.int(),
});
export type EvaluationAssignment = z.infer<typeof evaluationAssignmentSchema>;

export const evaluationAssignmentPageSchema = createPageSchema(
  evaluationAssignmentSchema,
);
