// A withdrawn evaluation moves to its own table, so no read has to exclude it.
import { sql } from 'kysely';
import type { Queryable } from '../../db/database';

export async function withdrawOpenEvaluations(
  transaction: Queryable,
  column: 'id' | 'assignmentId',
  id: string,
  now: Date,
): Promise<void> {
  await sql`
    with withdrawn as (
      delete from evaluations
      where ${sql.ref(column)} = ${id} and status = 'assigned'
      returning *
    )
    insert into withdrawn_evaluations (id, "withdrawnAt", evaluation)
    select id, ${now.toISOString()}, to_jsonb(withdrawn) - 'assignmentId' from withdrawn
  `.execute(transaction);
}

/** Does nothing unless the evaluation was withdrawn after `savedAt`. */
export async function restoreWithdrawnEvaluation(
  transaction: Queryable,
  id: string,
  savedAt: string,
): Promise<void> {
  await sql`
    with restored as (
      delete from withdrawn_evaluations
      where id = ${id} and "withdrawnAt" > ${savedAt}
      returning evaluation
    )
    insert into evaluations
    select (jsonb_populate_record(null::evaluations, evaluation)).* from restored
    on conflict do nothing
  `.execute(transaction);
}
