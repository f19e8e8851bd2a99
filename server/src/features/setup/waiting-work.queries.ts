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
    select assignees."fullName" as "assigneeName", items.*
    from (
      select id, 'procedure_log' as kind, "observerId" as "assigneeId",
        (select name from procedures where id = "procedureId") as title,
        "userId" as "traineeId", "performedAt" as "waitingSince"
      from procedure_logs
      where "programId" = ${programId} and status = 'pending'

      union all
      select id, 'evaluation', "evaluatorId", "formName", "subjectId", "createdAt"
      from evaluations
      where "programId" = ${programId} and status = 'assigned' and audience <> 'faculty'

      union all
      select id, 'observation', "supervisorId",
        (select title from epas where id = "epaId"), "traineeId", "observedAt"
      from observations
      where "programId" = ${programId} and status = 'requested'
        and "expiresAt" > ${now.toISOString()}
    ) as items
    join users as assignees on assignees.id = items."assigneeId"
    where assignees."programId" = ${programId} and (
      assignees."deactivatedAt" is not null
      or assignees.role = 'coordinator'
      -- An active trainee can complete an evaluation.
      or (assignees.role <> 'faculty' and kind <> 'evaluation')
    )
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
