import {
  createNotFoundError,
  type Conference,
  type ConferencePeriod,
} from '@wardtally/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { StoredConference } from './conferences.tables';

interface ConferencePageRequest {
  period?: ConferencePeriod;
  now: Date;
  sortKey?: [instant: string, id: string];
  limit: number;
}

function selectActiveConferences(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<Tables, 'conferences', object> {
  return database
    .selectFrom('conferences')
    .where('programId', '=', programId)
    .where('deletedAt', 'is', null);
}

/** Selects the API's fields, which exclude the secret. */
function selectConferences(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<Tables, 'conferences', Conference> {
  return selectActiveConferences(database, programId).select([
    'id',
    'programId',
    'title',
    'start',
    'end',
    'locationId',
    'seriesId',
    'version',
    sql<number>`(select count(*) from attendance where "conferenceId" = conferences.id)`.as(
      'attendeeCount',
    ),
  ]);
}

export function getSortColumn(period?: ConferencePeriod): 'start' | 'end' {
  return period === 'upcoming' ? 'start' : 'end';
}

/** Upcoming conferences come soonest first; other lists come latest first. */
export function listConferences(
  database: Queryable,
  programId: string,
  { period, now, sortKey, limit }: ConferencePageRequest,
): Promise<Conference[]> {
  const isUpcoming = period === 'upcoming';
  const sortColumn = getSortColumn(period);
  const direction = isUpcoming ? 'asc' : 'desc';
  let query = selectConferences(database, programId)
    .orderBy(sortColumn, direction)
    .orderBy('id', direction)
    .limit(limit);
  if (period) {
    query = query.where('end', isUpcoming ? '>=' : '<', now.toISOString());
  }
  if (sortKey) {
    query = query.where(eb =>
      eb(
        eb.refTuple(sortColumn, 'id'),
        isUpcoming ? '>' : '<',
        eb.tuple(...sortKey),
      ),
    );
  }
  return query.execute();
}

export function getConference(
  database: Queryable,
  programId: string,
  id: string,
): Promise<Conference> {
  return selectConferences(database, programId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('conference'));
}

/** Includes a deleted conference, which a queued scan may still refer to. */
export function findStoredConference(
  database: Queryable,
  programId: string,
  id: string,
): Promise<StoredConference | undefined> {
  return database
    .selectFrom('conferences')
    .selectAll()
    .where('programId', '=', programId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function getConferenceWithSecret(
  database: Queryable,
  programId: string,
  id: string,
): Promise<Conference & { secret: string }> {
  return selectConferences(database, programId)
    .select('secret')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('conference'));
}

/** Not scoped by program: `id` must come from a verified signed link. */
export function findLinkedConference(
  database: Queryable,
  id: string,
): Promise<StoredConference | undefined> {
  return database
    .selectFrom('conferences')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** The lock excludes other coordinators' changes, but does not block scans. */
export function lockConference(
  transaction: Queryable,
  programId: string,
  id: string,
): Promise<StoredConference> {
  return selectActiveConferences(transaction, programId)
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('conference'));
}

export async function lockFollowingConferences(
  transaction: Queryable,
  { programId, seriesId, weekIndex }: StoredConference,
): Promise<StoredConference[]> {
  if (seriesId === null) {
    return [];
  }
  return selectActiveConferences(transaction, programId)
    .selectAll()
    .where('seriesId', '=', seriesId)
    .where('weekIndex', '>', weekIndex)
    .orderBy('weekIndex')
    .forNoKeyUpdate()
    .execute();
}

export async function insertConferences(
  database: Queryable,
  conferences: readonly StoredConference[],
): Promise<void> {
  await database.insertInto('conferences').values(conferences).execute();
}

export async function updateConference(
  database: Queryable,
  { id, ...values }: StoredConference,
): Promise<void> {
  await database
    .updateTable('conferences')
    .set(values)
    .where('id', '=', id)
    .execute();
}
