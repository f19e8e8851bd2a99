import {
  getDutyContextRange,
  type DateRange,
  type DutyRecords,
  type HourEntry,
  type HourHistoryEvent,
  type HourSnapshot,
  type ReviewViolation,
} from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';
import { attachExplanations } from '../../violations/explanations.queries';
import { listViolationsInRange } from '../../violations/violations.queries';
import { selectLocalTimestamp, type ReportScope } from '../report-scope';
import { groupRowsByUser, type UserLookup } from '../../../db/user-lookup';

interface LocalEntry extends Pick<
  HourEntry,
  'date' | 'start' | 'end' | 'type' | 'source' | 'status'
> {
  localStart: string;
  localEnd: string;
  locationName: string;
}

/** Loads what the duty-hour rules need to judge `range`. */
export async function loadDutyRecords(
  database: Queryable,
  userIds: readonly string[],
  range: DateRange,
): Promise<UserLookup<DutyRecords>> {
  const { from, to } = getDutyContextRange(range);
  const [getEntries, getLeaveDays] = await Promise.all([
    database
      .selectFrom('hour_entries')
      .select(['id', 'userId', 'date', 'start', 'end', 'type', 'status'])
      .where(matchAnyId('userId', userIds))
      .where(eb => eb.between('date', from, to))
      // With "in", the planner can choose the overlap index, which has no date.
      .where('status', 'not in', ['scheduled', 'did_not_work'])
      .execute()
      .then(groupRowsByUser),
    database
      .selectFrom('leave_days')
      .selectAll()
      .where(matchAnyId('userId', userIds))
      .where(eb => eb.between('date', from, to))
      .execute()
      .then(groupRowsByUser),
  ]);
  return userId => ({
    entries: getEntries(userId),
    leaveDates: getLeaveDays(userId).map(day => day.date),
  });
}

/** Lists entries of every status, with their times in the program's zone. */
export function listLocalEntries(
  database: Queryable,
  scope: ReportScope,
  userId: string,
): Promise<LocalEntry[]> {
  return database
    .selectFrom('hour_entries')
    .innerJoin('locations', 'locations.id', 'locationId')
    .select(['date', 'start', 'end', 'type', 'source', 'status'])
    .select([
      'locations.name as locationName',
      selectLocalTimestamp('start', scope).as('localStart'),
      selectLocalTimestamp('end', scope).as('localEnd'),
    ])
    .where('userId', '=', userId)
    .where(eb => eb.between('date', scope.range.from, scope.range.to))
    .orderBy('start')
    .execute();
}

/** Lists the violations that touch `range`, oldest first. */
export async function listExplainedViolations(
  database: Queryable,
  userId: string,
  range: DateRange,
): Promise<ReviewViolation[]> {
  const violations = await listViolationsInRange(database, userId, range);
  return attachExplanations(
    database,
    violations.toSorted(
      (first, second) =>
        first.periodStart.localeCompare(second.periodStart) ||
        first.rule.localeCompare(second.rule),
    ),
  );
}

/** Newest first. Other audit events of the user are not for the coordinator. */
export function listHourHistoryBefore(
  database: Queryable,
  userId: string,
  eventId: number | undefined,
  limit: number,
): Promise<HourHistoryEvent[]> {
  const query = database
    .selectFrom('audit_events')
    .innerJoin('users', 'users.id', 'actorId')
    .select([
      'audit_events.id',
      'action',
      'fullName as actorName',
      sql<HourSnapshot | null>`before`.as('before'),
      sql<HourSnapshot | null>`after`.as('after'),
      'savedAt',
      'receivedAt',
    ])
    .where('ownerId', '=', userId)
    .where('action', '^@', 'hour_entry.')
    .orderBy('audit_events.id', 'desc')
    .limit(limit);
  return (
    eventId === undefined ? query : query.where('audit_events.id', '<', eventId)
  ).execute();
}
