import type { DateRange, HourEntry } from '@wardtally/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import type { Tables } from '../../db/tables';

interface EntryPageRequest extends DateRange {
  sortKey?: [date: string, start: string, id: string];
  limit: number;
}

function selectEntries(
  database: Queryable,
  userId: string,
): SelectQueryBuilder<Tables, 'hour_entries', HourEntry> {
  return database
    .selectFrom('hour_entries')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('date')
    .orderBy('start')
    .orderBy('id');
}

export function listEntriesAfter(
  database: Queryable,
  userId: string,
  { from, to, sortKey, limit }: EntryPageRequest,
): Promise<HourEntry[]> {
  let query = selectEntries(database, userId)
    .where(eb => eb.between('date', from, to))
    .limit(limit);
  if (sortKey) {
    query = query.where(eb =>
      eb(eb.refTuple('date', 'start', 'id'), '>', eb.tuple(...sortKey)),
    );
  }
  return query.execute();
}

export function listEntriesInRange(
  database: Queryable,
  userId: string,
  { from, to }: DateRange,
): Promise<HourEntry[]> {
  return selectEntries(database, userId)
    .where(eb => eb.between('date', from, to))
    .execute();
}

/** Omits only the shifts that are scheduled after `lastVisibleDate`. */
export function listVisibleEntriesFrom(
  database: Queryable,
  userId: string,
  from: string,
  lastVisibleDate: string,
): Promise<HourEntry[]> {
  return selectEntries(database, userId)
    .where('date', '>=', from)
    .where(eb =>
      eb('status', '!=', 'scheduled').or('date', '<=', lastVisibleDate),
    )
    .execute();
}

export async function listEntriesById(
  database: Queryable,
  userId: string,
  ids: readonly string[],
): Promise<HourEntry[]> {
  if (ids.length === 0) {
    return [];
  }
  return selectEntries(database, userId).where(matchAnyId('id', ids)).execute();
}

export async function insertEntry(
  database: Queryable,
  entry: HourEntry,
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('hour_entries')
    .values(entry)
    .onConflict(conflict => conflict.column('id').doNothing())
    .executeTakeFirstOrThrow();
  // Checked only on a conflict, which saves a query in the common case.
  if (numInsertedOrUpdatedRows === 0n) {
    await assertIdUnused(database, {
      table: 'hour_entries',
      id: entry.id,
      ownerColumn: 'userId',
      ownerId: entry.userId,
      recordLabel: 'entry',
    });
  }
}

export async function updateEntry(
  database: Queryable,
  { id, ...values }: HourEntry,
): Promise<void> {
  await database
    .updateTable('hour_entries')
    .set(values)
    .where('id', '=', id)
    .execute();
}

export async function deleteEntry(
  database: Queryable,
  id: string,
): Promise<void> {
  await database.deleteFrom('hour_entries').where('id', '=', id).execute();
}
