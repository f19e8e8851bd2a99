import { getPrivilegeStatus, type Privilege } from '@wardtally/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../db/database';

type CompletedCount = Pick<Privilege, 'userId' | 'departmentId' | 'completed'>;

/**
 * Derives a trainee's privileges from their confirmed logs, in alphabetical
 * order. The home department also lists each active procedure that has none.
 * The trainee's own supervision level takes precedence over the procedure's.
 */
export async function listTraineePrivileges(
  database: Queryable,
  programId: string,
  userId: string,
): Promise<Privilege[]> {
  const { rows } = await sql<Omit<Privilege, 'userId' | 'status'>>`
    with counts as (
      select "procedureId", "departmentId", count(*) as completed
      from procedure_logs
      where "userId" = ${userId} and status = 'confirmed'
      group by "procedureId", "departmentId"
    ), home_procedures as (
      select procedures.id as "procedureId", users."homeDepartmentId" as "departmentId"
      from users join procedures using ("programId")
      where users.id = ${userId} and not procedures.retired
    ), overrides as (
      select "procedureId", supervision, reason from supervision_overrides
      where "userId" = ${userId} and supervision is not null
    )
    select "procedureId", procedures.name as "procedureName",
      "departmentId", departments.name as "departmentName",
      coalesce(completed, 0) as completed, procedures.target,
      coalesce(overrides.supervision, procedures.supervision) as supervision,
      overrides.reason as "supervisionReason"
    from counts
    full join home_procedures using ("procedureId", "departmentId")
    left join overrides using ("procedureId")
    join procedures on procedures.id = "procedureId"
    join departments on departments.id = "departmentId"
    where procedures."programId" = ${programId}
    order by procedures.name, departments.name
  `.execute(database);
  return rows.map(row => ({
    ...row,
    userId,
    status: getPrivilegeStatus(row.completed, row.target),
  }));
}

/** Counts the confirmed logs of one procedure by active trainee and department. */
export function listCompletedCounts(
  database: Queryable,
  programId: string,
  procedureId: string,
): Promise<CompletedCount[]> {
  return (
    database
      .selectFrom('users')
      // Counted for each trainee, so that the index supplies the groups in order.
      .crossJoinLateral(({ selectFrom }) =>
        selectFrom('procedure_logs')
          .select(eb => [
            'departmentId',
            eb.fn.countAll<number>().as('completed'),
          ])
          .whereRef('userId', '=', 'users.id')
          .where('procedureId', '=', procedureId)
          .where('status', '=', sql.lit('confirmed'))
          .groupBy('departmentId')
          .as('counts'),
      )
      .select(['users.id as userId', 'departmentId', 'completed'])
      .where('programId', '=', programId)
      .where('role', '=', 'gme')
      .where('deactivatedAt', 'is', null)
      .execute()
  );
}
