import { createNotFoundError, type HourEntry } from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';

export interface NamedEntry extends HourEntry {
  traineeName: string;
}

interface ShiftPageRequest {
  from: string;
  to?: string;
  userId?: string;
  sortKey?: [date: string, start: string, id: string];
  limit: number;
}

export function listShiftsAfter(
  database: Queryable,
  programId: string,
  { from, to, userId, sortKey, limit }: ShiftPageRequest,
): Promise<NamedEntry[]> {
  let userShifts = database
    .selectFrom('hour_entries')
    .selectAll()
    .where('userId', '=', sql.ref<string>('users.id'))
    .where('source', '=', 'scheduled')
    .where('date', '>=', from)
    .orderBy('date')
    .orderBy('start')
    .orderBy('id')
    // Keeps the planner from joining by a scan of all hour entries.
    .limit(limit);
  if (to) {
    userShifts = userShifts.where('date', '<=', to);
  }
  if (sortKey) {
    userShifts = userShifts.where(eb =>
      eb(eb.refTuple('date', 'start', 'id'), '>', eb.tuple(...sortKey)),
    );
  }
  return database
    .selectFrom('users')
    .crossJoinLateral(userShifts.as('shifts'))
    .selectAll('shifts')
    .select('fullName as traineeName')
    .where(eb => eb.and({ programId, 'users.id': userId }))
    .orderBy('date')
    .orderBy('start')
    .orderBy('shifts.id')
    .limit(limit)
    .execute();
}

export function getShift(
  database: Queryable,
  programId: string,
  id: string,
): Promise<NamedEntry> {
  return database
    .selectFrom('hour_entries')
    .innerJoin('users', 'users.id', 'hour_entries.userId')
    .selectAll('hour_entries')
    .select('users.fullName as traineeName')
    .where('users.programId', '=', programId)
    .where('source', '=', 'scheduled')
    .where('hour_entries.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('shift'));
}

/** Inserts or replaces `entries` and their published copies in one statement. */
export async function upsertShifts(
  transaction: Queryable,
  entries: readonly HourEntry[],
): Promise<void> {
  await sql`
    with saved as (
      insert into hour_entries
      select * from json_populate_recordset(null::hour_entries, ${JSON.stringify(entries)})
      on conflict (id) do update set
        date = excluded.date, start = excluded.start, "end" = excluded."end",
        "locationId" = excluded."locationId", type = excluded.type,
        version = excluded.version, "updatedAt" = excluded."updatedAt"
      returning id, "userId", date, start, "end", "locationId", type
    )
    insert into published_shifts ("entryId", "userId", date, start, "end", "locationId", type)
    select * from saved
    on conflict ("entryId") do update set
      date = excluded.date, start = excluded.start, "end" = excluded."end",
      "locationId" = excluded."locationId", type = excluded.type
  `.execute(transaction);
}

export async function deleteShifts(
  transaction: Queryable,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .deleteFrom('hour_entries')
    .where(matchAnyId('id', ids))
    .execute();
}
