import type {
  DateRange,
  HourEntry,
  HourFields,
  Person,
} from '@wardtally/domain';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';

export function listActiveResidents(
  database: Queryable,
  programId: string,
  userIds: readonly string[],
): Promise<Person[]> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where('programId', '=', programId)
    .where(matchAnyId('id', userIds))
    .where('role', '=', 'gme')
    .where('deactivatedAt', 'is', null)
    .orderBy('fullName')
    .orderBy('id')
    .execute();
}

/** Lists the users' entries that are dated in the range or are among `requiredIds`. */
export async function listEntriesOfUsers(
  database: Queryable,
  userIds: readonly string[],
  { from, to }: DateRange,
  requiredIds: readonly string[],
): Promise<HourEntry[]> {
  const query = database
    .selectFrom('hour_entries')
    .selectAll()
    .where(matchAnyId('userId', userIds))
    .orderBy('start')
    .orderBy('id');
  const entries = await query
    .where(eb => eb.between('date', from, to))
    .execute();
  // Few ids are outside the range; passing all of them would cause a table scan.
  const loadedIds = new Set(entries.map(({ id }) => id));
  const missingIds = requiredIds.filter(id => !loadedIds.has(id));
  return entries.concat(
    await query.where(matchAnyId('id', missingIds)).execute(),
  );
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
