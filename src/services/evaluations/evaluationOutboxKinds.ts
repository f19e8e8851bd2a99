import type { Evaluation } from '@wardtally/domain';
import type { OutboxKind } from '../outbox/types';
import {
  EVALUATIONS_QUERY_KEY,
  removeCachedEvaluation,
  upsertCachedEvaluation,
} from './evaluationQueries';
import { formatAnswer } from './evaluationText';

// Each payload is the open evaluation, so that its row and its form can be
// shown after the cache is cleared.

interface RequestResult {
  evaluation: Evaluation;
  userId: string;
}

export const requestEvaluationKind: OutboxKind<Evaluation, RequestResult> = {
  name: 'evaluations.request',
  queryKey: EVALUATIONS_QUERY_KEY,
  async sendItem(api, { payload }, metadata) {
    const { id, formId, evaluatorId, subjectId } = payload;
    const isEvaluator = payload.requesterId === evaluatorId;
    // An evaluator may have answered the cached questions already.
    const questionSetId = isEvaluator ? payload.questionSetId : undefined;
    const evaluation = await api.evaluations.requestEvaluation(
      { id, formId, evaluatorId, subjectId, questionSetId },
      metadata,
    );
    return { evaluation, userId: isEvaluator ? evaluatorId : subjectId };
  },
  updateCache: (queryClient, { evaluation, userId }) =>
    upsertCachedEvaluation(queryClient, evaluation, userId),
  describeItem: ({ formName, evaluatorName, subjectName }) => ({
    title: 'Request for an evaluation',
    detail: `${formName} · of ${subjectName} by ${evaluatorName}`,
  }),
  getEditRoute: ({ payload }) => ({
    name: 'RequestEvaluation',
    params: { failedRequest: payload },
  }),
};

export const completeEvaluationKind: OutboxKind<Evaluation, Evaluation> = {
  name: 'evaluations.complete',
  queryKey: EVALUATIONS_QUERY_KEY,
  sendItem: (api, { payload }, metadata) =>
    api.evaluations.completeEvaluation(payload.id, payload.answers, metadata),
  updateCache: (queryClient, evaluation) =>
    upsertCachedEvaluation(queryClient, evaluation, evaluation.evaluatorId),
  describeItem: ({ formName, subjectName, questions, answers }) => ({
    title: `Evaluation of ${subjectName}`,
    detail: [
      formName,
      ...questions.map(
        (question, index) =>
          `${index + 1}. ${formatAnswer(question, answers[question.id])}`,
      ),
    ].join('\n'),
  }),
  getEditRoute: ({ payload }) => ({
    name: 'CompleteEvaluation',
    params: { evaluation: payload },
  }),
};

export const withdrawEvaluationKind: OutboxKind<Evaluation, Evaluation> = {
  name: 'evaluations.withdraw',
  queryKey: EVALUATIONS_QUERY_KEY,
  sendItem: (api, { payload }, metadata) =>
    api.evaluations.withdrawEvaluation(payload.id, metadata),
  updateCache: removeCachedEvaluation,
  describeItem: ({ formName, subjectName }) => ({
    title: 'Deletion of an evaluation',
    detail: `${formName} · of ${subjectName}`,
  }),
};

export const EVALUATION_OUTBOX_KINDS: OutboxKind[] = [
  requestEvaluationKind,
  completeEvaluationKind,
  withdrawEvaluationKind,
];
