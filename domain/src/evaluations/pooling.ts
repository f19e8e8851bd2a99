// Evaluations of faculty reach their subject only as releases. Releases are
// disjoint and immutable, so the difference between two reads is never less
// than a whole release.
import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../common';
import {
  evaluationQuestionSchema,
  type EvaluationAudience,
  type EvaluationQuestion,
} from './formSchemas';
import type { EvaluationAnswers } from './schemas';

export const AUTHORS_PER_RELEASE = 3;

export function isPooledEvaluation({
  audience,
}: {
  audience: EvaluationAudience;
}): boolean {
  return audience === 'faculty';
}

const pooledQuestionSchema = evaluationQuestionSchema.extend({
  mean: z.number().nullable(),
  yesCount: z.int(),
  noCount: z.int(),
  comments: z.array(z.string()),
});
export type PooledQuestion = z.infer<typeof pooledQuestionSchema>;

export const evaluationReleaseSchema = z.object({
  id: idSchema,
  subjectId: idSchema,
  subjectName: z.string(),
  formName: z.string(),
  sequence: z.int().describe('Numbers the releases of one subject from 1.'),
  questions: z.array(pooledQuestionSchema),
});
export type EvaluationRelease = z.infer<typeof evaluationReleaseSchema>;

export const evaluationReleasePageSchema = createPageSchema(
  evaluationReleaseSchema,
);

export const evaluationReleaseQuerySchema = pageQuerySchema.extend({
  subjectId: idSchema.optional(),
});
export type EvaluationReleaseQuery = z.infer<
  typeof evaluationReleaseQuerySchema
>;

export function poolEvaluationAnswers(
  questions: readonly EvaluationQuestion[],
  responses: readonly EvaluationAnswers[],
): PooledQuestion[] {
  return questions.map(question => {
    const answers = responses.map(response => response[question.id]);
    const ratings = answers.filter(answer => typeof answer === 'number');
    const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
    return {
      ...question,
      mean: ratings.length > 0 ? ratingSum / ratings.length : null,
      yesCount: answers.filter(answer => answer === true).length,
      noCount: answers.filter(answer => answer === false).length,
      // Sorted by text, so that an index identifies no author or submission time.
      comments: answers.filter(answer => typeof answer === 'string').sort(),
    };
  });
}
