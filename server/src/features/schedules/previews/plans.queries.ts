import type {
  DateRange,
  HourEntry,
  HourFields,
  Person,
} from '@wardtally/domain';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';

export function listPeopleById(
  database: Queryable,
  programId: string,
  userIds: readonly string[],
): Promise<Person[]> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where('programId', '=', programId)
    .where(matchAnyId('id', userIds))
    .orderBy('fullName')
    .orderBy('id')
    .execute();
}

/** Lists the entries that are dated in `range` or were published for a date in it. */
export function listEntriesOfUsers(
  database: Queryable,
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<HourEntry[]> {
  const movedEntries = database
    .selectFrom('published_shifts as published')
    .innerJoin('hour_entries as entry', 'entry.id', 'published.entryId')
    .selectAll('entry')
    .where(matchAnyId('published.userId', userIds))
    .where(eb => eb.between('published.date', from, to))
    .where(eb => eb.not(eb.between('entry.date', from, to)));
  return database
    .selectFrom('hour_entries')
    .selectAll()
    .where(matchAnyId('userId', userIds))
    .where(eb => eb.between('date', from, to))
    .unionAll(movedEntries)
    .orderBy('start')
    .orderBy('id')
    .execute();
}

export async function getPublishedByEntryId(
  database: Queryable,
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<Map<string, HourFields>> {
  const rows = await database
    .selectFrom('published_shifts')
    .select(['entryId', 'date', 'start', 'end', 'locationId', 'type'])
    .where(matchAnyId('userId', userIds))
    .where(eb => eb.between('date', from, to))
    .execute();
  return new Map(rows.map(row => [row.entryId, row]));
}
