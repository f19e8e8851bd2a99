import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  formatCount,
  OBSERVATION_EXPIRY_DAYS,
  type Observation,
  type Person,
  type WorkRedirectionResult,
} from '@wardtally/domain';
import type { RequestContext } from '../../http/request-context';
import type { Write } from '../../http/write.service';
import type { UserMail } from '../../mail/mail-queue';
import { withdrawOpenEvaluations } from '../evaluations/withdrawals.queries';
import { getFormForUpdate } from '../evaluations/forms.queries';
import { getSupervisedObservation } from '../observations/observations.queries';
import { saveLogChange } from '../procedures/log-changes';
import { lockLogs } from '../procedures/procedure-logs.queries';
import {
  hasDuplicateEvaluation,
  lockOpenEvaluations,
  updateEvaluator,
  updateSupervisor,
} from './redirection.queries';

export interface Redirection {
  write: Write;
  context: RequestContext;
  formerAssignee: Person;
  faculty: Person;
}

/** Resolves to the number of redirected logs. */
export async function redirectLogs(
  { write, context, formerAssignee, faculty }: Redirection,
  ids: readonly string[],
): Promise<number> {
  const { programId } = context.user;
  const logs = await lockLogs(
    write.transaction,
    { id: formerAssignee.id, role: 'faculty', programId },
    ids,
  );
  for (const before of logs) {
    const after = {
      ...before,
      observerId: faculty.id,
      observerName: faculty.fullName,
      version: before.version + 1,
      updatedAt: context.now.toISOString(),
    };
    await saveLogChange(write, programId, 'redirect', { before, after });
  }
  return logs.length;
}

/** Withdraws an evaluation instead if `faculty` already has the same one. */
export async function redirectEvaluations(
  { write, context, formerAssignee, faculty }: Redirection,
  ids: readonly string[],
): Promise<WorkRedirectionResult> {
  const { transaction } = write;
  const evaluations = await lockOpenEvaluations(
    transaction,
    formerAssignee.id,
    ids,
  );
  let withdrawnCount = 0;
  for (const before of evaluations) {
    // Assigning takes this lock too, so no duplicate appears after the check.
    await getFormForUpdate(transaction, context.user.programId, before.formId);
    const after = {
      ...before,
      evaluatorId: faculty.id,
      requesterId:
        before.requesterId === formerAssignee.id ? null : before.requesterId,
      remindedAt: null,
      version: before.version + 1,
    };
    const change = {
      recordId: before.id,
      ownerId: before.subjectId,
      fields: ['formId', 'evaluatorId', 'dueAt'] as const,
      before,
    };
    if (await hasDuplicateEvaluation(transaction, after)) {
      await withdrawOpenEvaluations(transaction, 'id', before.id, context.now);
      write.recordChange({ ...change, action: 'evaluation.withdraw' });
      withdrawnCount += 1;
    } else {
      await updateEvaluator(transaction, after);
      write.recordChange({ ...change, action: 'evaluation.redirect', after });
    }
  }
  return {
    redirectedCount: evaluations.length - withdrawnCount,
    withdrawnCount,
  };
}

/** A link is signed for an id, so a new id revokes the former supervisor's link. */
export async function redirectObservation(
  { write, context, formerAssignee, faculty }: Redirection,
  id: string,
): Promise<Observation> {
  const before = await getSupervisedObservation(
    write.transaction,
    formerAssignee.id,
    id,
  );
  const expiresAtMs = context.now.getTime() + OBSERVATION_EXPIRY_DAYS * DAY_MS;
  const after = {
    ...before,
    id: randomUUID(),
    supervisorId: faculty.id,
    supervisorName: faculty.fullName,
    expiresAt: new Date(expiresAtMs).toISOString(),
    version: before.version + 1,
  };
  await updateSupervisor(write.transaction, id, after);
  write.recordChange<Observation>({
    action: 'observation.redirect',
    recordId: after.id,
    ownerId: after.traineeId,
    fields: ['id', 'supervisorId', 'expiresAt'],
    before,
    after,
  });
  return after;
}

export function buildRedirectionMail(
  { context, formerAssignee, faculty }: Redirection,
  itemCount: number,
): UserMail {
  const summary = formatCount(itemCount, 'item');
  return {
    userId: faculty.id,
    subject: `${summary} redirected to you`,
    text: [
      `${context.user.fullName} asks you to take over ${summary} from ${formerAssignee.fullName}.`,
      'Open Wardtally and look under To Confirm, Evaluations and Observations.',
    ].join('\n\n'),
  };
}
