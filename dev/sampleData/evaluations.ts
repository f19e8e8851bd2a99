import { randomUUID } from 'node:crypto';
import {
  addDays,
  completeEvaluation,
  createAssignedEvaluation,
  createRequestedEvaluation,
  EVALUATION_DUE_DAYS,
  type EvaluationForm,
} from '@wardtally/domain';
import { insertAssignment } from '../../server/src/features/evaluations/assignments.queries';
import { insertOpenEvaluations } from '../../server/src/features/evaluations/evaluation-writes.queries';
import { saveCompletion } from '../../server/src/features/evaluations/save-completion';
import { toInstant } from '../../server/src/time-zones';
import { insertStarterForms } from '../database/evaluationForms';
import type { SampleContext } from './context';
import { SAMPLE_BATCHES, type SampleBatch } from './evaluationSamples';

async function insertBatch(
  { database, program, users, today }: SampleContext,
  form: EvaluationForm,
  batch: SampleBatch,
): Promise<void> {
  const { id: programId, timeZone } = program;
  const dueAt = addDays(today, batch.dueDayOffset);
  const date = addDays(dueAt, -EVALUATION_DUE_DAYS);
  const createdAt = toInstant({ date, time: '09:00' }, timeZone);
  const completedAt = toInstant({ date, time: '18:00' }, timeZone);

  const assignmentId = batch.onDemand ? undefined : randomUUID();
  if (assignmentId) {
    const { id: formId, name: formName, audience } = form;
    await insertAssignment(database, {
      id: assignmentId,
      programId,
      formId,
      formName,
      audience,
      dueAt,
    });
  }

  for (const sample of batch.evaluations) {
    const evaluator = users[sample.evaluator];
    const subject = users[sample.subject];
    const input = {
      id: randomUUID(),
      form,
      evaluator,
      subject,
      dueAt,
      createdAt,
    };
    const evaluation = batch.onDemand
      ? createRequestedEvaluation(input, subject.id)
      : createAssignedEvaluation(input);
    await insertOpenEvaluations(database, [evaluation], {
      programId,
      assignmentId,
    });
    if (sample.answers) {
      const answers = Object.fromEntries(
        sample.answers.map((answer, index) => [
          form.questions[index].id,
          answer,
        ]),
      );
      await saveCompletion(
        database,
        programId,
        completeEvaluation(evaluation, answers, completedAt),
      );
    }
  }
}

export async function insertSampleEvaluations(
  context: SampleContext,
): Promise<void> {
  const forms = await insertStarterForms(context.database, context.program.id);
  for (const batch of SAMPLE_BATCHES) {
    await insertBatch(context, forms[batch.formName], batch);
  }
}
