import type { DateRange } from '@wardtally/domain';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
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

export async function replaceViolations(
  database: Queryable,
  removedIds: readonly string[],
  added: readonly StoredViolation[],
): Promise<void> {
  if (removedIds.length > 0) {
    await database
      .deleteFrom('violations')
      .where(matchAnyId('id', removedIds))
      .execute();
  }
  if (added.length > 0) {
    await database.insertInto('violations').values(added).execute();
  }
}
