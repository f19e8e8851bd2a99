import {
  MAX_WAITING_ITEMS,
  type FormerAssignee,
  type WaitingItem,
} from '@wardtally/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../../db/database';

/**
 * Selects the open work that its assignee can no longer do. Evaluations of
 * faculty are excluded even from counts, which would show who has answered.
 */
function selectWaitingWork(programId: string, now: Date): RawBuilder<unknown> {
  return sql`
    select assignees.id as "assigneeId", assignees."fullName" as "assigneeName", items.*
    from users as assignees
    cross join lateral (
      select logs.id, 'procedure_log' as kind, procedures.name as title,
        logs."userId" as "traineeId", logs."performedAt" as "waitingSince"
      from procedure_logs as logs
      join procedures on procedures.id = logs."procedureId"
      where logs."observerId" = assignees.id and logs.status = 'pending'

      union all
      select id, 'evaluation', "formName", "subjectId", "createdAt"
      from evaluations
      where "evaluatorId" = assignees.id and status = 'assigned' and audience <> 'faculty'
        -- An active trainee can complete an evaluation.
        and (assignees."deactivatedAt" is not null or assignees.role = 'coordinator')

      union all
      select observations.id, 'observation', epas.title, "traineeId", "observedAt"
      from observations
      join epas on epas.id = observations."epaId"
      where "supervisorId" = assignees.id and status = 'requested'
        and "expiresAt" > ${now.toISOString()}
    ) as items
    where assignees."programId" = ${programId}
      and (assignees."deactivatedAt" is not null or assignees.role <> 'faculty')
  `;
}

export async function listFormerAssignees(
  database: Queryable,
  programId: string,
  now: Date,
): Promise<FormerAssignee[]> {
  const { rows } = await sql<FormerAssignee>`
    select "assigneeId" as id, "assigneeName" as "fullName", count(*) as "waitingCount"
    from (${selectWaitingWork(programId, now)}) as items
    group by "assigneeId", "assigneeName"
    order by "assigneeName"
  `.execute(database);
  return rows;
}

/** Lists the oldest MAX_WAITING_ITEMS items of one assignee. */
export async function listWaitingItems(
  database: Queryable,
  programId: string,
  assigneeId: string,
  now: Date,
): Promise<WaitingItem[]> {
  const { rows } = await sql<WaitingItem>`
    select items.id, kind, title, "traineeId", users."fullName" as "traineeName", "waitingSince"
    from (${selectWaitingWork(programId, now)}) as items
    join users on users.id = items."traineeId"
    where "assigneeId" = ${assigneeId}
    order by "waitingSince", items.id
    limit ${MAX_WAITING_ITEMS}
  `.execute(database);
  return rows;
}
