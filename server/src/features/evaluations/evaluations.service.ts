import { Injectable } from '@nestjs/common';
import {
  assertEvaluationFormActive,
  assertEvaluationOpen,
  assertEvaluationWithdrawable,
  completeEvaluation,
  createNotFoundError,
  createRequestedEvaluation,
  getDefaultEvaluationDueDate,
  isPooledEvaluation,
  MAX_QUEUE_AGE_MS,
  resolveEvaluationPair,
  type Evaluation,
  type EvaluationAnswers,
  type EvaluationRequest,
} from '@wardtally/domain';
import { Database, type Queryable } from '../../db/database';
import { assertIdUnused } from '../../db/new-ids';
import {
  getEffectiveTime,
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { buildReminderMail, buildRequestMail } from './evaluation-mail';
import {
  findOpenRequest,
  getEvaluation,
  getEvaluationForUpdate,
} from './evaluation-reads.queries';
import {
  insertEvaluationAlias,
  insertOpenEvaluations,
  updateEvaluation,
} from './evaluation-writes.queries';
import { getForm, getQuestionSet } from './forms.queries';
import { listParticipants } from './participants.queries';
import { saveCompletion } from './save-completion';
import {
  restoreWithdrawnEvaluation,
  withdrawOpenEvaluations,
} from './withdrawals.queries';

function getSaveTime(context: RequestContext): string {
  return getEffectiveTime(context, MAX_QUEUE_AGE_MS).toISOString();
}

/** The event of a pooled evaluation omits its subject, because its actor is the author. */
function auditEvaluation(
  write: Write,
  verb: string,
  evaluation: Evaluation,
): void {
  const isPooled = isPooledEvaluation(evaluation);
  write.recordChange({
    action: `evaluation.${verb}`,
    recordId: evaluation.id,
    ownerId: isPooled ? undefined : evaluation.subjectId,
    fields: isPooled
      ? ['status']
      : ['status', 'formId', 'evaluatorId', 'dueAt'],
    ...(verb === 'withdraw' ? { before: evaluation } : { after: evaluation }),
  });
}

async function buildRequestedEvaluation(
  database: Queryable,
  context: RequestContext,
  request: EvaluationRequest,
): Promise<Evaluation> {
  const { user } = context;
  const savedAt = getSaveTime(context);
  const form = await getForm(database, user.programId, request.formId);
  assertEvaluationFormActive(form, savedAt);
  const questionSet = request.questionSetId
    ? await getQuestionSet(database, form.id, request.questionSetId)
    : undefined;
  const people = await listParticipants(
    database,
    user.programId,
    [request],
    savedAt,
  );
  return createRequestedEvaluation(
    {
      id: request.id,
      form: { ...form, ...questionSet },
      ...resolveEvaluationPair(request, people),
      // Counted from arrival, which is when the evaluator learns of the request.
      dueAt: getDefaultEvaluationDueDate(getRequestDate(context)),
      createdAt: savedAt,
    },
    user.id,
  );
}

@Injectable()
export class EvaluationsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  getEvaluation({ user }: RequestContext, id: string): Promise<Evaluation> {
    return getEvaluation(this.database, user, id);
  }

  requestEvaluation(
    context: RequestContext,
    request: EvaluationRequest,
  ): Promise<Evaluation> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const openRequest = await findOpenRequest(transaction, user, request);
      if (openRequest) {
        await insertEvaluationAlias(transaction, request.id, openRequest.id);
        return openRequest;
      }
      const evaluation = await buildRequestedEvaluation(
        transaction,
        context,
        request,
      );
      await assertIdUnused(transaction, {
        table: 'evaluations',
        id: request.id,
        ownerColumn: 'requesterId',
        ownerId: user.id,
        recordLabel: 'evaluation',
      });
      await insertOpenEvaluations(transaction, [evaluation], {
        programId: user.programId,
      });
      auditEvaluation(write, 'request', evaluation);
      if (evaluation.evaluatorId !== user.id) {
        write.enqueueMail(buildRequestMail(evaluation));
      }
      return evaluation;
    });
  }

  completeEvaluation(
    context: RequestContext,
    id: string,
    answers: EvaluationAnswers,
  ): Promise<Evaluation> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const savedAt = getSaveTime(context);
      // Rolled back if any check below fails.
      await restoreWithdrawnEvaluation(write.transaction, id, savedAt);
      const before = await getEvaluationForUpdate(write.transaction, user, id);
      if (before.evaluatorId !== user.id) {
        throw createNotFoundError('evaluation');
      }
      const after = completeEvaluation(before, answers, savedAt);
      await saveCompletion(write.transaction, user.programId, after);
      auditEvaluation(write, 'complete', after);
      return after;
    });
  }

  remindEvaluator(context: RequestContext, id: string): Promise<Evaluation> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const before = await getEvaluationForUpdate(write.transaction, user, id);
      assertEvaluationOpen(before);
      const after = { ...before, remindedAt: now.toISOString() };
      await updateEvaluation(write.transaction, after);
      auditEvaluation(write, 'remind', after);
      write.enqueueMail(buildReminderMail(after));
      return after;
    });
  }

  withdrawEvaluation(context: RequestContext, id: string): Promise<Evaluation> {
    const { user } = context;
    return this.writes.runWrite(context, async write => {
      const before = await getEvaluationForUpdate(write.transaction, user, id);
      assertEvaluationWithdrawable(user, before);
      await withdrawOpenEvaluations(
        write.transaction,
        'id',
        before.id,
        context.now,
      );
      auditEvaluation(write, 'withdraw', before);
      return before;
    });
  }
}
