import type { EvaluationAnswer } from '@wardtally/domain';
import type { Cell } from '../../../sheets/sheet';
import {
  listCompletedObservations,
  listEvaluationsOfTrainee,
} from '../queries/assessments.queries';
import { formatLocalTimestamp } from '../report-scope';
import type { TraineeReport } from './trainee-report';

/** Returns the cells of the Rating, Out of and Answer columns. */
function listAnswerCells(
  answer: EvaluationAnswer | undefined,
  scaleMax: number,
): Cell[] {
  if (typeof answer === 'number') {
    return [answer, scaleMax, null];
  }
  if (typeof answer === 'boolean') {
    return [null, null, answer ? 'Yes' : 'No'];
  }
  return [null, null, answer ?? null];
}

export const EVALUATIONS_REPORT: TraineeReport = {
  name: 'Evaluations',
  columns: [
    { header: 'Completed', width: 18, type: 'timestamp' },
    { header: 'Form', width: 26 },
    { header: 'Evaluator', width: 24 },
    { header: 'Question', width: 50 },
    { header: 'Rating', width: 10 },
    { header: 'Out of', width: 10 },
    { header: 'Answer', width: 60 },
  ],
  async listRows(database, scope, trainee) {
    const evaluations = await listEvaluationsOfTrainee(
      database,
      scope,
      trainee,
    );
    return evaluations.flatMap(evaluation => {
      const completedAt = formatLocalTimestamp(evaluation.completedAt, scope);
      return evaluation.questions.map(({ id, text, scaleMax }) => [
        completedAt,
        evaluation.formName,
        evaluation.evaluatorName,
        text,
        ...listAnswerCells(evaluation.answers[id], scaleMax),
      ]);
    });
  },
};

export const OBSERVATIONS_REPORT: TraineeReport = {
  name: 'Observations',
  columns: [
    { header: 'Observed', width: 18, type: 'timestamp' },
    { header: 'Code', width: 10 },
    { header: 'Activity', width: 44 },
    { header: 'Supervisor', width: 24 },
    { header: 'Recorded', width: 24 },
    { header: 'Status', width: 12 },
    { header: 'Counted level', width: 15 },
    { header: 'Out of', width: 10 },
    { header: 'Level', width: 36 },
    { header: 'Comment', width: 60 },
  ],
  async listRows(database, scope, trainee) {
    const observations = await listCompletedObservations(
      database,
      scope,
      trainee,
    );
    return observations.map(({ level, levels, disputedAt, ...observation }) => [
      formatLocalTimestamp(observation.observedAt, scope),
      observation.epaCode,
      observation.epaTitle,
      observation.supervisorName,
      observation.mode === 'on_device'
        ? 'On the trainee’s device'
        : 'By the supervisor',
      disputedAt ? 'Disputed' : 'Completed',
      disputedAt ? null : level,
      levels.length,
      level === null ? null : levels[level - 1],
      observation.comment,
    ]);
  },
};
