import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Former members accumulate, and most queries need only the active ones.
    create index users_active_idx on users ("programId", role) where "deactivatedAt" is null;
    create index on users ("programId", "fullName", id);
    create index on audit_events ("recordId") where action = 'member.reactivate';

    -- A program's open work.
    create index on procedure_logs ("programId", "observerId") where status = 'pending';
    create index on observations ("programId", "expiresAt") include ("supervisorId")
      where status = 'requested';

    -- The trainees that a faculty member has worked with.
    create index on procedure_logs ("observerId", "userId");
    create index on observations ("supervisorId", "traineeId");

    create index observations_progress_idx
      on observations ("traineeId", "epaId", "observedAt" desc, id desc) include ("epaVersion", level)
      where status = 'completed' and "disputedAt" is null;

    -- Orders the logs of one privilege, and covers their count within dates.
    create index procedure_logs_confirmed_idx
      on procedure_logs ("userId", "procedureId", "departmentId", "performedAt", id)
      where status = 'confirmed';

    -- With both columns of the filter, a page needs no second index and no sort.
    drop index "evaluation_releases_subjectId_position_idx";
    create index on evaluation_releases ("subjectId", "programId", position);

    -- No list by subject includes the evaluations of faculty.
    drop index "evaluations_subjectId_completedAt_id_idx";
    create index on evaluations ("subjectId", "completedAt", id)
      where status = 'completed' and audience <> 'faculty';

    -- A person implies their program. Without these, the planner underestimates a
    -- person's rows, and sorts all of them instead of reading one page of an index.
    create statistics evaluations_program (dependencies)
      on "programId", "evaluatorId", "subjectId" from evaluations;
    create statistics observations_program (dependencies)
      on "programId", "traineeId" from observations;
    create statistics procedure_logs_program (dependencies)
      on "programId", "userId", "observerId" from procedure_logs;
    analyze evaluations, evaluation_releases, observations, procedure_logs;
  `.execute(database);
}
