import { createNotFoundError, type Procedure } from '@wardtally/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

function selectProcedures(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<Tables, 'procedures', Procedure> {
  return database
    .selectFrom('procedures')
    .select(['id', 'name', 'retired', 'target', 'supervision', 'version'])
    .select(
      sql<string[]>`array(
        select "locationId" from procedure_locations
        where "procedureId" = procedures.id order by "locationId"
      )`.as('locationIds'),
    )
    .where('programId', '=', programId);
}

export function listProcedures(
  database: Queryable,
  programId: string,
): Promise<Procedure[]> {
  return selectProcedures(database, programId).orderBy('name').execute();
}

/** Includes retired procedures, which a queued write may still refer to. */
export function getProcedure(
  database: Queryable,
  programId: string,
  id: string,
): Promise<Procedure> {
  return selectProcedures(database, programId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('procedure'));
}

/** Like getProcedure, and locks the row until the transaction ends. */
export function lockProcedure(
  transaction: Queryable,
  programId: string,
  id: string,
): Promise<Procedure> {
  return selectProcedures(transaction, programId)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('procedure'));
}

export async function updateProcedureTarget(
  database: Queryable,
  { id, target, supervision, version }: Procedure,
): Promise<void> {
  await database
    .updateTable('procedures')
    .set({ target, supervision, version })
    .where('id', '=', id)
    .execute();
}
