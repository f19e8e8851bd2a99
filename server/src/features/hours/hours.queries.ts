import type { DateRange, HourEntry } from '@wardtally/domain';
import type { Expression, SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import { prepareQuery } from '../../db/prepared-query';
import type { Tables } from '../../db/tables';

interface EntryPageRequest extends DateRange {
  sortKey?: [date: string, start: string, id: string];
  limit: number;
}

const ENTRY_COLUMNS = [
  'id',
  'userId',
  'date',
  'start',
  'end',
  'locationId',
  'type',
  'source',
  'status',
  'version',
  'updatedAt',
] as const;

function selectEntries(
  database: Queryable,
  userId: string | Expression<string>,
): SelectQueryBuilder<Tables, 'hour_entries', HourEntry> {
  return database
    .selectFrom('hour_entries')
    .select(ENTRY_COLUMNS)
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
export const listVisibleEntries = prepareQuery<
  { userId: string; from: string; lastVisibleDate: string },
  HourEntry
>((database, bind) =>
  selectEntries(database, bind('userId'))
    .where('date', '>=', bind('from'))
    .where(eb =>
      eb('status', '!=', 'scheduled').or('date', '<=', bind('lastVisibleDate')),
    ),
);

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

const insertEntryIfNew = prepareQuery<HourEntry>((database, bind) =>
  database
    .insertInto('hour_entries')
    .values({
      id: bind('id'),
      userId: bind('userId'),
      date: bind('date'),
      start: bind('start'),
      end: bind('end'),
      locationId: bind('locationId'),
      type: bind('type'),
      source: bind('source'),
      status: bind('status'),
      version: bind('version'),
      updatedAt: bind('updatedAt'),
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

export async function insertEntry(
  database: Queryable,
  entry: HourEntry,
): Promise<void> {
  const insertedRows = await insertEntryIfNew(database, entry);
  // Checked only on a conflict, which saves a query in the common case.
  if (insertedRows.length === 0) {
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
