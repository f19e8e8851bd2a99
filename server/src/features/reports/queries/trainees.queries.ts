// The other report queries take user ids, which must come from these.
import {
  createNotFoundError,
  getDutyContextRange,
  TRAINEE_ROLES,
  type ReportTrainee,
} from '@wardtally/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import { matchInstantInRange, type ReportScope } from '../report-scope';

const HAS_TRAINEE_ROLE = sql<boolean>`role in (${sql.join(TRAINEE_ROLES)})`;
const IS_CURRENT = sql<boolean>`(${HAS_TRAINEE_ROLE} and "deactivatedAt" is null)`;

// Scalar subqueries, because the planner may turn an EXISTS under an OR into a
// scan of the whole table.
const HAS_RESIDENT_RECORDS = sql<boolean>`(role = 'gme' or coalesce(
  (select true from hour_entries where "userId" = users.id order by date limit 1),
  (select true from procedure_logs where "userId" = users.id order by "performedAt" limit 1),
  (select true from observations where "traineeId" = users.id order by "observedAt" limit 1),
  false
))`;

// Keeps a graduate who joined the staff.
const HAS_TRAINEE_RECORDS = sql<boolean>`${HAS_RESIDENT_RECORDS} or coalesce(
  (select true from attendance where "userId" = users.id order by "scannedAt" limit 1),
  (select true from evaluations
    where "subjectId" = users.id and status = 'completed' and audience <> 'faculty'
    order by "completedAt" limit 1),
  false
)`;

function selectTrainees(
  database: Queryable,
  programId: string,
): SelectQueryBuilder<Tables, 'users', ReportTrainee> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName', 'email', 'role', 'homeDepartmentId'])
    .select(IS_CURRENT.as('isCurrent'))
    .select(HAS_RESIDENT_RECORDS.as('hasResidentRecords'))
    .where('programId', '=', programId)
    .where(eb => eb.or([HAS_TRAINEE_ROLE, HAS_TRAINEE_RECORDS]))
    .orderBy('fullName')
    .orderBy('id');
}

/** Includes former trainees. */
export function listTrainees(
  database: Queryable,
  programId: string,
): Promise<ReportTrainee[]> {
  return selectTrainees(database, programId).execute();
}

export function listCurrentTrainees(
  database: Queryable,
  programId: string,
): Promise<ReportTrainee[]> {
  return selectTrainees(database, programId).where(IS_CURRENT).execute();
}

/** Omits the former trainees who can have no row in a report of `scope`. */
export function listTraineesInScope(
  database: Queryable,
  scope: ReportScope,
): Promise<ReportTrainee[]> {
  // A violation or a caution in the range can consist of entries outside it.
  const { from, to } = getDutyContextRange(scope.range);
  const hasRecordsInRange = sql<boolean>`coalesce(
    (select true from hour_entries
      where "userId" = users.id and date between ${from} and ${to} order by date limit 1),
    (select true from procedure_logs
      where "userId" = users.id and ${matchInstantInRange('performedAt', scope)}
      order by "performedAt" limit 1),
    (select true from observations
      where "traineeId" = users.id and ${matchInstantInRange('observedAt', scope)}
      order by "observedAt" limit 1),
    (select true from evaluations
      where "subjectId" = users.id and status = 'completed' and audience <> 'faculty'
        and ${matchInstantInRange('completedAt', scope)}
      order by "completedAt" limit 1),
    users.id in (
      select "userId" from conferences join attendance on "conferenceId" = conferences.id
      where "programId" = ${scope.programId} and ${matchInstantInRange('start', scope)}
    )
  )`;
  return selectTrainees(database, scope.programId)
    .where(eb => eb.or([IS_CURRENT, hasRecordsInRange]))
    .execute();
}

export function getTrainee(
  database: Queryable,
  programId: string,
  id: string,
): Promise<ReportTrainee> {
  return selectTrainees(database, programId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('trainee'));
}

export async function getProgramName(
  database: Queryable,
  programId: string,
): Promise<string> {
  const { name } = await database
    .selectFrom('programs')
    .select('name')
    .where('id', '=', programId)
    .executeTakeFirstOrThrow();
  return name;
}
