import type { DateRange } from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import { prepareQuery } from '../../db/prepared-query';
import type { StoredViolation } from './violations.tables';

export function listViolationsBefore(
  database: Queryable,
  userId: string,
  sortKey: [periodEnd: string, id: string] | undefined,
  limit: number,
): Promise<StoredViolation[]> {
  let query = database
    .selectFrom('violations')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('periodEnd', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (sortKey) {
    query = query.where(eb =>
      eb(eb.refTuple('periodEnd', 'id'), '<', eb.tuple(...sortKey)),
    );
  }
  return query.execute();
}

export function listViolationsInRange(
  database: Queryable,
  userId: string,
  { from, to }: DateRange,
): Promise<StoredViolation[]> {
  return database
    .selectFrom('violations')
    .selectAll()
    .where('userId', '=', userId)
    .where('periodEnd', '>=', from)
    .where('periodStart', '<=', to)
    .execute();
}

export const listViolationsFrom = prepareQuery<
  { userId: string; from: string },
  StoredViolation
>((database, bind) =>
  database
    .selectFrom('violations')
    .select([
      'id',
      'userId',
      'rule',
      'periodStart',
      'periodEnd',
      'measured',
      'limit',
      'entryIds',
    ])
    .where('userId', '=', bind('userId'))
    .where('periodEnd', '>=', bind('from')),
);

export function listViolationsWithEntries(
  database: Queryable,
  userId: string,
  entryIds: string[],
): Promise<StoredViolation[]> {
  return database
    .selectFrom('violations')
    .selectAll()
    .where('userId', '=', userId)
    .where(eb => eb('entryIds', '&&', eb.val(entryIds)))
    .execute();
}

export async function deleteViolations(
  database: Queryable,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    await database
      .deleteFrom('violations')
      .where(matchAnyId('id', ids))
      .execute();
  }
}

const upsertViolationsJson = prepareQuery<{ json: string }>(
  (_database, bind) => sql`
    insert into violations
      (id, "userId", rule, "periodStart", "periodEnd", measured, "limit", "entryIds")
    select id, "userId", rule, "periodStart", "periodEnd", measured, "limit", "entryIds"
    from jsonb_populate_recordset(null::violations, ${bind('json')})
    on conflict (id) do update set
      "periodStart" = excluded."periodStart", "periodEnd" = excluded."periodEnd",
      measured = excluded.measured, "limit" = excluded."limit", "entryIds" = excluded."entryIds"
  `,
);

export async function upsertViolations(
  database: Queryable,
  violations: readonly StoredViolation[],
): Promise<void> {
  if (violations.length > 0) {
    await upsertViolationsJson(database, { json: JSON.stringify(violations) });
  }
}
