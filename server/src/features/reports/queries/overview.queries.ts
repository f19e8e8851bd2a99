import { EDITABLE_PAST_DAYS, type LoggingActivity } from '@wardtally/domain';
import { sql } from 'kysely';
import { matchAnyId } from '../../../db/columns';
import type { Queryable } from '../../../db/database';
import type { ReportScope } from '../report-scope';
import { groupRowsByUser, type UserLookup } from '../../../db/user-lookup';

export const HOUR_REMINDER_ACTION = 'hour_reminder.send';

export interface OverviewCounts extends LoggingActivity {
  userId: string;
  unapprovedCount: number;
  violationCount: number;
  overdueEvaluationCount: number;
}

export async function loadOverviewCounts(
  database: Queryable,
  { programId, range, today }: ReportScope,
  userIds: readonly string[],
): Promise<UserLookup<OverviewCounts>> {
  const { rows } = await sql<OverviewCounts>`
    with overdue as (
      -- Counting evaluations of faculty would reveal who has answered one.
      select "userId", count(*) as "evaluationCount"
      from evaluations, unnest(array["evaluatorId", "subjectId"]) as "userId"
      where "programId" = ${programId} and status = 'assigned'
        and "dueAt" < ${today} and audience <> 'faculty'
      group by "userId"
    )
    select trainee.id as "userId",
      ${today}::date - last_log.date as "daysSinceLastLog",
      (
        select count(*) from leave_days
        where "userId" = trainee.id and date > last_log.date and date <= ${today}
      ) as "leaveDaysSinceLastLog",
      unapproved.*,
      (
        select count(*) from violations
        where "userId" = trainee.id and "periodEnd" >= ${range.from} and "periodStart" <= ${range.to}
      ) as "violationCount",
      coalesce(overdue."evaluationCount", 0) as "overdueEvaluationCount"
    from unnest(${userIds}::uuid[]) as trainee (id)
    left join overdue on overdue."userId" = trainee.id
    left join lateral (
      -- A device in a zone to the east can have logged tomorrow's date.
      select least(date, ${today}) as date from hour_entries
      where "userId" = trainee.id and status in ('pending', 'approved')
      order by hour_entries.date desc limit 1
    ) as last_log on true
    cross join lateral (
      select count(*) as "unapprovedCount",
        max(${today}::date - date) filter (where ${today}::date - date <= ${EDITABLE_PAST_DAYS})
          as "oldestApprovableAgeDays"
      from hour_entries
      where "userId" = trainee.id and date >= ${range.from} and date < ${today}
        and status in ('pending', 'scheduled')
    ) as unapproved
  `.execute(database);
  const getRows = groupRowsByUser(rows);
  return userId => getRows(userId)[0];
}

export async function listUserIdsRemindedAfter(
  database: Queryable,
  userIds: readonly string[],
  cutoff: Date,
): Promise<string[]> {
  const rows = await database
    .selectFrom('audit_events')
    .select('ownerId')
    .where('action', '=', HOUR_REMINDER_ACTION)
    .where(matchAnyId('ownerId', userIds))
    .where('receivedAt', '>', cutoff.toISOString())
    .execute();
  return rows.flatMap(row => row.ownerId ?? []);
}
