import {
  countAchievedTargets,
  type LogField,
  type ProcedureLog,
  type ReportTrainee,
  type ReviewPrivilege,
  type TargetSummary,
} from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';
import { listTraineePrivileges } from '../../procedures/privileges.queries';
import {
  matchInstantInRange,
  selectLocalTimestamp,
  type ReportScope,
} from '../report-scope';
import { listSupervisionOverrides } from './supervision.queries';
import type { UserLookup } from '../../../db/user-lookup';

export interface NamedLog extends Pick<
  ProcedureLog,
  'status' | 'rejectReason' | 'fields'
> {
  localPerformedAt: string;
  procedureName: string;
  locationName: string;
  departmentName: string;
  observerName: string;
  /** Null if the log was saved before the program defined any field. */
  fieldDefinitions: LogField[] | null;
}

interface HomeCounts {
  userId: string;
  countsByProcedure: Record<string, number | undefined> | null;
}

export async function loadTargetSummaries(
  database: Queryable,
  programId: string,
  userIds: readonly string[],
): Promise<UserLookup<TargetSummary>> {
  const [procedures, { rows }] = await Promise.all([
    database
      .selectFrom('procedures')
      .select(['id', 'target'])
      .where('programId', '=', programId)
      .where('retired', '=', false)
      .where('target', '>', 0)
      .execute(),
    sql<HomeCounts>`
      select id as "userId", (
        select json_object_agg("procedureId", completed) from (
          select "procedureId", count(*) as completed from procedure_logs
          where "userId" = users.id and status = 'confirmed'
            and "departmentId" = users."homeDepartmentId"
          group by "procedureId"
        ) as counts
      ) as "countsByProcedure"
      from users where "programId" = ${programId} and ${matchAnyId('id', userIds)}
    `.execute(database),
  ]);
  const countsByUser = new Map(
    rows.map(row => [row.userId, row.countsByProcedure]),
  );
  return userId => ({
    totalCount: procedures.length,
    achievedCount: countAchievedTargets(
      procedures.map(({ id, target }) => ({
        target,
        completed: countsByUser.get(userId)?.[id] ?? 0,
      })),
    ),
  });
}

export async function listReviewPrivileges(
  database: Queryable,
  scope: ReportScope,
  trainee: ReportTrainee,
): Promise<ReviewPrivilege[]> {
  if (!trainee.hasResidentRecords) {
    return [];
  }
  const [privileges, overrides, rangeCounts] = await Promise.all([
    listTraineePrivileges(database, scope.programId, trainee.id),
    listSupervisionOverrides(database, trainee.id),
    database
      .selectFrom('procedure_logs')
      .select(['procedureId', 'departmentId'])
      .select(eb => eb.fn.countAll<number>().as('logCount'))
      .where('userId', '=', trainee.id)
      .where('status', '=', 'confirmed')
      .where(matchInstantInRange('performedAt', scope))
      .groupBy(['procedureId', 'departmentId'])
      .execute(),
  ]);
  return privileges.map(privilege => {
    const { procedureId, departmentId } = privilege;
    const rangeCount = rangeCounts.find(
      row =>
        row.procedureId === procedureId && row.departmentId === departmentId,
    );
    return {
      ...privilege,
      completedInRange: rangeCount?.logCount ?? 0,
      override: overrides.find(row => row.procedureId === procedureId) ?? null,
    };
  });
}

/** Includes field values, so `userId` must be the caller's own id. */
export function listOwnLogs(
  database: Queryable,
  scope: ReportScope,
  userId: string,
): Promise<NamedLog[]> {
  return database
    .selectFrom('procedure_logs as logs')
    .innerJoin('procedures', 'procedures.id', 'logs.procedureId')
    .innerJoin('locations', 'locations.id', 'logs.locationId')
    .innerJoin('departments', 'departments.id', 'logs.departmentId')
    .innerJoin('users as observers', 'observers.id', 'logs.observerId')
    .leftJoin('log_field_sets as sets', join =>
      join
        .onRef('sets.programId', '=', 'logs.programId')
        .onRef('sets.version', '=', 'logs.fieldsVersion'),
    )
    .select([
      selectLocalTimestamp('performedAt', scope).as('localPerformedAt'),
      'procedures.name as procedureName',
      'locations.name as locationName',
      'departments.name as departmentName',
      'observers.fullName as observerName',
      'logs.status',
      'logs.rejectReason',
      'logs.fields',
      'sets.fields as fieldDefinitions',
    ])
    .where('logs.userId', '=', userId)
    .where(matchInstantInRange('performedAt', scope))
    .orderBy('performedAt')
    .execute();
}
