import type { Observation } from '@wardtally/domain';
import type { Selectable } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

export type EvaluationRow = Selectable<Tables['evaluations']>;

export function lockOpenEvaluations(
  transaction: Queryable,
  evaluatorId: string,
  ids: readonly string[],
): Promise<EvaluationRow[]> {
  return transaction
    .selectFrom('evaluations')
    .selectAll()
    .where(eb => eb.and({ evaluatorId, status: 'assigned' }))
    .where(matchAnyId('id', ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** True if the evaluator has the same assignment, or the same request still open. */
export async function hasDuplicateEvaluation(
  database: Queryable,
  {
    formId,
    questionSetId,
    evaluatorId,
    subjectId,
    requesterId,
    assignmentId,
    dueAt,
  }: EvaluationRow,
): Promise<boolean> {
  const pairQuery = database
    .selectFrom('evaluations')
    .select('id')
    .where(eb => eb.and({ formId, evaluatorId, subjectId }));
  // A trainee's request is replaced only by another of their own.
  const requesterIds =
    requesterId === subjectId ? [subjectId] : [subjectId, evaluatorId];
  const query = assignmentId
    ? pairQuery.where('assignmentId', 'is not', null).where('dueAt', '=', dueAt)
    : pairQuery
        .where(eb => eb.and({ questionSetId, status: 'assigned' }))
        .where('requesterId', 'in', requesterIds);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function updateEvaluator(
  database: Queryable,
  { id, evaluatorId, requesterId, remindedAt, version }: EvaluationRow,
): Promise<void> {
  await database
    .updateTable('evaluations')
    .set({ evaluatorId, requesterId, remindedAt, version })
    .where('id', '=', id)
    .execute();
}

export async function updateSupervisor(
  database: Queryable,
  previousId: string,
  { id, supervisorId, supervisorName, expiresAt, version }: Observation,
): Promise<void> {
  await database
    .updateTable('observations')
    .set({ id, supervisorId, supervisorName, expiresAt, version })
    .where('id', '=', previousId)
    .execute();
}
