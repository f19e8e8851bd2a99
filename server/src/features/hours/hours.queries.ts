import type { DateRange, HourEntry } from '@wardtally/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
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
  await database.insertInto('hour_entries').values(entry).execute();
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
