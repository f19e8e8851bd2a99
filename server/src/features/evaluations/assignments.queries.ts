import {
  createNotFoundError,
  type EvaluationAssignment,
} from '@wardtally/domain';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';
import { withdrawOpenEvaluations } from './withdrawals.queries';

function selectAssignments(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<Tables, 'evaluation_assignments', EvaluationAssignment> {
  const countQuery = sql`
    select count(*) from evaluations where "assignmentId" = evaluation_assignments.id
  `;
  return database
    .selectFrom('evaluation_assignments')
    .select([
      'id',
      'formId',
      'formName',
      'audience',
      'dueAt',
      'remindedAt',
      sql<number>`(${countQuery})`.as('totalCount'),
      sql<number>`(${countQuery} and status = 'completed')`.as(
        'completedCount',
      ),
    ])
    .where('programId', '=', programId);
}

export function listOpenAssignmentsAfter(
  database: Queryable,
  programId: string,
  sortKey: [dueAt: string, id: string] | undefined,
  limit: number,
): Promise<EvaluationAssignment[]> {
  const openAssignmentIds = database
    .selectFrom('evaluations')
    .select('assignmentId')
    .where('programId', '=', programId)
    .where('status', '=', 'assigned');
  let query = selectAssignments(database, programId)
    .where('id', 'in', openAssignmentIds)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(limit);
  if (sortKey) {
    query = query.where(eb =>
      eb(eb.refTuple('dueAt', 'id'), '>', eb.tuple(...sortKey)),
    );
  }
  return query.execute();
}

export function getAssignmentForUpdate(
  transaction: Queryable,
  programId: string,
  id: string,
): Promise<EvaluationAssignment> {
  return selectAssignments(transaction, programId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('assignment'));
}

export async function insertAssignment(
  database: Queryable,
  assignment: Insertable<Tables['evaluation_assignments']>,
): Promise<void> {
  await database
    .insertInto('evaluation_assignments')
    .values(assignment)
    .execute();
}

/** Returns one row per open evaluation of the assignment. */
export async function markAssignmentReminded(
  transaction: Queryable,
  id: string,
  remindedAt: string,
): Promise<{ evaluatorId: string }[]> {
  await transaction
    .updateTable('evaluation_assignments')
    .set({ remindedAt })
    .where('id', '=', id)
    .execute();
  return transaction
    .updateTable('evaluations')
    .set({ remindedAt })
    .where('assignmentId', '=', id)
    .where('status', '=', 'assigned')
    .returning('evaluatorId')
    .execute();
}

/**
 * Completed evaluations are kept but lose their assignmentId, so that every
 * pair can be assigned again, whether or not it had answered.
 */
export async function deleteAssignment(
  transaction: Queryable,
  id: string,
  now: Date,
): Promise<void> {
  await withdrawOpenEvaluations(transaction, 'assignmentId', id, now);
  await transaction
    .deleteFrom('evaluation_assignments')
    .where('id', '=', id)
    .execute();
}
