import type { Evaluation, Observation, ReportTrainee } from '@wardtally/domain';
import type { NotNull } from 'kysely';
import type { Queryable } from '../../../db/database';
import { selectReadableEvaluations } from '../../evaluations/evaluation-reads.queries';
import { matchInstantInRange, type ReportScope } from '../report-scope';

/** Uses the subject's own grant, which never includes an evaluation of faculty. */
export function listEvaluationsOfTrainee(
  database: Queryable,
  scope: ReportScope,
  { id, role }: ReportTrainee,
): Promise<(Evaluation & { completedAt: string })[]> {
  const subject = { id, role, programId: scope.programId };
  return selectReadableEvaluations(database, subject, 'subjectId')
    .where(matchInstantInRange('completedAt', scope))
    .orderBy('completedAt')
    .orderBy('id')
    .$narrowType<{ completedAt: NotNull }>()
    .execute();
}

/** Oldest first. Includes disputed observations. */
export async function listCompletedObservations(
  database: Queryable,
  scope: ReportScope,
  trainee: ReportTrainee,
): Promise<Observation[]> {
  const rows = await database
    .selectFrom('observations')
    .innerJoin('epa_versions as epa', join =>
      join
        .onRef('epa.epaId', '=', 'observations.epaId')
        .onRef('epa.version', '=', 'epaVersion'),
    )
    .selectAll('observations')
    .select(['epa.code as epaCode', 'epa.title as epaTitle', 'epa.levels'])
    .where('traineeId', '=', trainee.id)
    .where('status', '=', 'completed')
    .where(matchInstantInRange('observedAt', scope))
    .orderBy('observedAt')
    .orderBy('observations.id')
    .execute();
  return rows.map(row => ({ ...row, traineeName: trainee.fullName }));
}
