import type { TimeInterval, TraineeConference } from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';
import { matchInstantInRange, type ReportScope } from '../report-scope';
import { groupRowsByUser, type UserLookup } from '../../../db/user-lookup';

/** Loads the periods from each deactivation until its reactivation. */
function loadInactivePeriods(
  database: Queryable,
  userIds: readonly string[],
): Promise<UserLookup<TimeInterval[]>> {
  return database
    .selectFrom('audit_events')
    .select([
      'recordId as userId',
      sql<string>`(before->>'deactivatedAt')::timestamptz`.as('start'),
      'receivedAt as end',
    ])
    .where('action', '=', 'member.reactivate')
    .where(matchAnyId('recordId', userIds))
    .execute()
    .then(groupRowsByUser);
}

/**
 * Loads the conferences that each trainee attended or missed, oldest first.
 * One that was deleted, has not ended, or ended while the trainee was not in
 * the program can be attended but not missed.
 */
export async function loadTraineeConferences(
  database: Queryable,
  scope: ReportScope,
  userIds: readonly string[],
): Promise<UserLookup<TraineeConference[]>> {
  const conferencesInRange = database
    .selectFrom('conferences')
    .where('programId', '=', scope.programId)
    .where(matchInstantInRange('start', scope));
  const [conferences, getAttendance, getMemberships, getInactivePeriods] =
    await Promise.all([
      conferencesInRange
        .select(['id', 'title', 'start', 'end', 'locationId', 'deletedAt'])
        .orderBy('start')
        .orderBy('id')
        .execute(),
      conferencesInRange
        .innerJoin('attendance', 'conferenceId', 'conferences.id')
        .selectAll('attendance')
        .where(matchAnyId('userId', userIds))
        .execute()
        .then(groupRowsByUser),
      database
        .selectFrom('users')
        .select(['id as userId', 'joinedAt', 'deactivatedAt'])
        .where('programId', '=', scope.programId)
        .where(matchAnyId('id', userIds))
        .execute()
        .then(groupRowsByUser),
      loadInactivePeriods(database, userIds),
    ]);

  return userId => {
    const [{ joinedAt, deactivatedAt }] = getMemberships(userId);
    const cutoff = deactivatedAt ?? scope.now.toISOString();
    const attendanceByConference = new Map(
      getAttendance(userId).map(row => [row.conferenceId, row]),
    );
    return conferences.flatMap(({ deletedAt, ...conference }) => {
      const attendance = attendanceByConference.get(conference.id) ?? null;
      const isExpected =
        deletedAt === null &&
        conference.end >= joinedAt &&
        conference.end <= cutoff &&
        !getInactivePeriods(userId).some(
          ({ start, end }) => conference.end > start && conference.end < end,
        );
      return attendance || isExpected ? { ...conference, attendance } : [];
    });
  };
}
