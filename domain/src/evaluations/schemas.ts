import { z } from 'zod';
import { personSchema, TRAINEE_ROLES } from '../auth';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  normalizeSearchText,
  pageQuerySchema,
  versionSchema,
} from '../common';
import {
  evaluationAudienceSchema,
  evaluationQuestionSchema,
} from './formSchemas';

export const MAX_EVALUATION_ANSWER_LENGTH = 2000;

const answerSchema = z.union([
  z.int32(),
  z.boolean(),
  createTextSchema(MAX_EVALUATION_ANSWER_LENGTH),
]);
export type EvaluationAnswer = z.infer<typeof answerSchema>;

const answersSchema = z
  .record(z.uuid(), answerSchema)
  .describe(
    'By question id: an integer for a scale, a boolean for yes/no, or text. An unanswered question is omitted.',
  );
export type EvaluationAnswers = z.infer<typeof answersSchema>;

export const evaluationCompletionSchema = z.object({ answers: answersSchema });
export type EvaluationCompletion = z.infer<typeof evaluationCompletionSchema>;

export const evaluationPairSchema = z.object({
  evaluatorId: idSchema,
  subjectId: idSchema,
});
export type EvaluationPair = z.infer<typeof evaluationPairSchema>;

export const evaluationRequestSchema = evaluationPairSchema.extend({
  id: idSchema,
  formId: idSchema,
  questionSetId: idSchema
    .optional()
    .describe(
      'The questions that were answered offline; defaults to the current ones.',
    ),
});
export type EvaluationRequest = z.infer<typeof evaluationRequestSchema>;

export const evaluationSchema = evaluationRequestSchema.extend({
  questionSetId: idSchema,
  formName: z.string(),
  audience: evaluationAudienceSchema,
  questions: z.array(evaluationQuestionSchema),
  evaluatorName: z.string(),
  subjectName: z.string(),
  onDemand: z.boolean(),
  requesterId: idSchema
    .nullable()
    .describe('Set if the evaluation is on demand.'),
  status: z.enum(['assigned', 'completed']),
  answers: answersSchema,
  dueAt: dateSchema,
  createdAt: instantSchema,
  remindedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  version: versionSchema,
});
export type Evaluation = z.infer<typeof evaluationSchema>;

export const evaluationPageSchema = createPageSchema(evaluationSchema);

export const evaluationQuerySchema = pageQuerySchema.extend({
  view: z
    .enum([
      'all',
      'todo',
      'by_me',
      'about_me',
      'requested',
      'outstanding',
      'completed',
    ])
    .default('all')
    .describe('Filters and sorts the evaluations that the caller may read.'),
  subjectId: idSchema.optional(),
});
export type EvaluationQuery = z.infer<typeof evaluationQuerySchema>;
export type EvaluationView = EvaluationQuery['view'];

export const MIN_SUBJECT_SEARCH_LENGTH = 3;

export const evaluationSubjectSearchSchema = createTextSchema(100).refine(
  text =>
    normalizeSearchText(text).replace(/\s/g, '').length >=
    MIN_SUBJECT_SEARCH_LENGTH,
  `Type at least ${MIN_SUBJECT_SEARCH_LENGTH} letters.`,
);

export const evaluationSubjectQuerySchema = z.object({
  role: z.enum(TRAINEE_ROLES),
  search: evaluationSubjectSearchSchema
    .optional()
    .describe(
      'If omitted, lists the trainees that the caller has worked with.',
    ),
});
export type EvaluationSubjectQuery = z.infer<
  typeof evaluationSubjectQuerySchema
>;

export const evaluationSubjectPageSchema = createPageSchema(personSchema);
