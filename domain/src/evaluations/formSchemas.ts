import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  versionSchema,
} from '../common';

/** The roles that evaluate and are evaluated. */
export const EVALUATION_ROLES = ['gme', 'ume', 'faculty'] as const;
export const evaluationAudienceSchema = z
  .enum(EVALUATION_ROLES)
  .describe('The role of the subject.');
export type EvaluationAudience = z.infer<typeof evaluationAudienceSchema>;

export const MAX_EVALUATION_QUESTIONS = 40;
export const EVALUATION_SCALE_MAX = { min: 2, max: 10, default: 5 } as const;

export const evaluationQuestionSchema = z.object({
  id: idSchema,
  text: createTextSchema(300).min(1, 'Enter the question.'),
  kind: z.enum(['scale', 'text', 'yesno']),
  scaleMax: z
    .int()
    .min(EVALUATION_SCALE_MAX.min)
    .max(EVALUATION_SCALE_MAX.max)
    .default(EVALUATION_SCALE_MAX.default)
    .describe('Applies only to a scale.'),
});
export type EvaluationQuestion = z.infer<typeof evaluationQuestionSchema>;

export const evaluationFormFieldsSchema = z.object({
  name: createTextSchema(100).min(1, 'Enter a name for the form.'),
  audience: evaluationAudienceSchema,
  questions: z
    .array(evaluationQuestionSchema)
    .min(1, 'Add at least one question.')
    .max(MAX_EVALUATION_QUESTIONS)
    .refine(
      questions =>
        new Set(questions.map(({ id }) => id)).size === questions.length,
      'Each question needs its own id.',
    ),
});
export type EvaluationFormFields = z.infer<typeof evaluationFormFieldsSchema>;
export type EvaluationFormInput = z.input<typeof evaluationFormFieldsSchema>;

export const newEvaluationFormSchema = evaluationFormFieldsSchema.extend({
  id: idSchema,
});
export type NewEvaluationForm = z.infer<typeof newEvaluationFormSchema>;

/** A form's audience never changes, because queued requests rely on it. */
export const evaluationFormUpdateSchema = evaluationFormFieldsSchema
  .omit({ audience: true })
  .extend({ version: versionSchema });
export type EvaluationFormUpdate = z.infer<typeof evaluationFormUpdateSchema>;

export const evaluationFormSchema = newEvaluationFormSchema.extend({
  questionSetId: idSchema.describe('Changes whenever the questions change.'),
  retiredAt: instantSchema.nullable(),
  version: versionSchema,
});
export type EvaluationForm = z.infer<typeof evaluationFormSchema>;

export const evaluationFormPageSchema = createPageSchema(evaluationFormSchema);
