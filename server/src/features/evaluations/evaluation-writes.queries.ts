import type { Evaluation } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

/** Skips pairs that are already assigned, and returns one row per insert. */
export function insertOpenEvaluations(
  database: Queryable,
  evaluations: readonly Evaluation[],
  scope: { programId: string; assignmentId?: string },
): Promise<{ evaluatorId: string }[]> {
  return database
    .insertInto('evaluations')
    .values(
      evaluations.map(evaluation => ({
        ...scope,
        id: evaluation.id,
        formId: evaluation.formId,
        formName: evaluation.formName,
        audience: evaluation.audience,
        questionSetId: evaluation.questionSetId,
        evaluatorId: evaluation.evaluatorId,
        subjectId: evaluation.subjectId,
        requesterId: evaluation.requesterId,
        dueAt: evaluation.dueAt,
        createdAt: evaluation.createdAt,
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['formId', 'dueAt', 'evaluatorId', 'subjectId'])
        .where('assignmentId', 'is not', null)
        .doNothing(),
    )
    .returning('evaluatorId')
    .execute();
}

export async function insertEvaluationAlias(
  database: Queryable,
  id: string,
  evaluationId: string,
): Promise<void> {
  await database
    .insertInto('evaluation_aliases')
    .values({ id, evaluationId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function updateEvaluation(
  database: Queryable,
  { id, status, answers, remindedAt, completedAt, version }: Evaluation,
): Promise<void> {
  await database
    .updateTable('evaluations')
    .set({
      status,
      answers: JSON.stringify(answers),
      remindedAt,
      completedAt,
      version,
    })
    .where('id', '=', id)
    .execute();
}
