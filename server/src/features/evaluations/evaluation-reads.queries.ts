import {
  createNotFoundError,
  EVALUATION_VIEWS,
  type Evaluation,
  type EvaluationQuery,
  type EvaluationRequest,
  type EvaluationViewDefinition,
  type User,
} from '@wardtally/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

export type Reader = Pick<User, 'id' | 'role' | 'programId'>;

interface EvaluationPageRequest extends EvaluationQuery {
  sortKey?: [sortValue: string, id: string];
  limit: number;
}

/**
 * Every read of single evaluations starts here, so access is decided once.
 * `userField` narrows it to one grant, which lets an index supply the order.
 */
export function selectReadableEvaluations(
  database: Queryable,
  reader: Reader,
  userField?: EvaluationViewDefinition['userField'],
): SelectQueryBuilder<Tables, 'evaluations', Evaluation> {
  const query = database
    .selectFrom('evaluations')
    .select([
      'id',
      'formId',
      'formName',
      'audience',
      'questionSetId',
      'evaluatorId',
      'subjectId',
      'requesterId',
      'status',
      'answers',
      'dueAt',
      'createdAt',
      'remindedAt',
      'completedAt',
      'version',
      sql<boolean>`"requesterId" is not null`.as('onDemand'),
      sql<string>`(select "fullName" from users where id = "evaluatorId")`.as(
        'evaluatorName',
      ),
      sql<string>`(select "fullName" from users where id = "subjectId")`.as(
        'subjectName',
      ),
      sql<Evaluation['questions']>`(
        select questions from evaluation_question_sets where id = "questionSetId"
      )`.as('questions'),
    ])
    .where('programId', '=', reader.programId);

  if (reader.role === 'coordinator' && !userField) {
    return query.where('audience', '<>', 'faculty');
  }
  return query.where(eb => {
    const grants = {
      evaluatorId: eb('evaluatorId', '=', reader.id),
      requesterId: eb('requesterId', '=', reader.id),
      subjectId: eb('subjectId', '=', reader.id)
        .and('status', '=', 'completed')
        .and('audience', '<>', 'faculty'),
    };
    return userField ? grants[userField] : eb.or(Object.values(grants));
  });
}

export function listEvaluationsAfter(
  database: Queryable,
  reader: Reader,
  { view, subjectId, sortKey, limit }: EvaluationPageRequest,
): Promise<Evaluation[]> {
  const { userField, status, sortField, direction } = EVALUATION_VIEWS[view];
  let query = selectReadableEvaluations(database, reader, userField)
    .orderBy(sortField, direction)
    .orderBy('id', direction)
    .limit(limit);
  if (status) {
    query = query.where('status', '=', status);
  }
  if (subjectId) {
    query = query.where('subjectId', '=', subjectId);
  }
  if (sortKey) {
    const operator = direction === 'asc' ? '>' : '<';
    query = query.where(eb =>
      eb(eb.refTuple(sortField, 'id'), operator, eb.tuple(...sortKey)),
    );
  }
  return query.execute();
}

export function getEvaluation(
  database: Queryable,
  reader: Reader,
  id: string,
): Promise<Evaluation> {
  return selectReadableEvaluations(database, reader)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('evaluation'));
}

/** Locks the row. `id` may be an alias; a record's own id takes precedence. */
export function getEvaluationForUpdate(
  transaction: Queryable,
  reader: Reader,
  id: string,
): Promise<Evaluation> {
  const candidateIds = transaction
    .selectFrom('evaluation_aliases')
    .select('evaluationId')
    .where('id', '=', id)
    .unionAll(
      transaction.selectNoFrom(sql<string>`${id}::uuid`.as('evaluationId')),
    );
  return selectReadableEvaluations(transaction, reader)
    .where('id', 'in', candidateIds)
    .orderBy(eb => eb('id', '=', id), 'desc')
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('evaluation'));
}

export function findOpenRequest(
  database: Queryable,
  reader: Reader,
  { formId, questionSetId, evaluatorId, subjectId }: EvaluationRequest,
): Promise<Evaluation | undefined> {
  const query = selectReadableEvaluations(database, reader)
    .where(eb => eb.and({ formId, evaluatorId, subjectId, status: 'assigned' }))
    .where('requesterId', 'is not', null)
    .orderBy('createdAt');
  return (
    questionSetId ? query.where('questionSetId', '=', questionSetId) : query
  ).executeTakeFirst();
}
