import {
  AUTHORS_PER_RELEASE,
  isPooledEvaluation,
  poolEvaluationAnswers,
  type Evaluation,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { updateEvaluation } from './evaluation-writes.queries';
import {
  insertRelease,
  listUnreleasedResponses,
  lockPools,
} from './releases.queries';

/**
 * A pool is one subject and one question set, so that no question was put to
 * only some of a release's authors. Each author counts once per release.
 */
async function releasePoolIfFull(
  transaction: Queryable,
  programId: string,
  evaluation: Evaluation,
): Promise<void> {
  const { subjectId, formName } = evaluation;
  await lockPools(transaction, subjectId);
  const responses = await listUnreleasedResponses(transaction, evaluation);
  if (responses.length < AUTHORS_PER_RELEASE) {
    return;
  }
  const questions = poolEvaluationAnswers(
    evaluation.questions,
    responses.map(({ answers }) => answers),
  );
  await insertRelease(
    transaction,
    { programId, subjectId, formName, questions },
    responses.map(({ id }) => id),
  );
}

export async function saveCompletion(
  transaction: Queryable,
  programId: string,
  evaluation: Evaluation,
): Promise<void> {
  await updateEvaluation(transaction, evaluation);
  if (isPooledEvaluation(evaluation)) {
    await releasePoolIfFull(transaction, programId, evaluation);
  }
}
