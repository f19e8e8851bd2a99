import {
  applyEvaluationView,
  completeEvaluation,
  createNotFoundError,
  createRequestedEvaluation,
  getDefaultEvaluationDueDate,
  getRecordById,
  resolveEvaluationPair,
  type Catalog,
  type Evaluation,
  type EvaluationRequest,
} from '@wardtally/domain';
import type { EvaluationsApi } from '../../src/services/api/evaluationsApi';
import { getDeviceDate } from '../../src/services/deviceTime';
import { completeApi } from './completeApi';
import { FAKE_USERS } from './fakeData';
import type { FakeConnection } from './types';

export class FakeEvaluations {
  private readonly evaluationsById = new Map<string, Evaluation>();

  saveEvaluation(evaluation: Evaluation): Evaluation {
    this.evaluationsById.set(evaluation.id, evaluation);
    return evaluation;
  }

  listEvaluations(): Evaluation[] {
    return [...this.evaluationsById.values()];
  }

  createRequest(
    catalog: Catalog,
    request: EvaluationRequest,
    requesterId: string,
  ): Evaluation {
    const form = getRecordById(catalog.forms, request.formId, 'form');
    const input = {
      id: request.id,
      form,
      ...resolveEvaluationPair(request, FAKE_USERS),
      dueAt: getDefaultEvaluationDueDate(getDeviceDate()),
      createdAt: new Date().toISOString(),
    };
    return this.saveEvaluation(createRequestedEvaluation(input, requesterId));
  }

  createApi({ catalog, handleRequest }: FakeConnection): EvaluationsApi {
    return completeApi<EvaluationsApi>({
      listEvaluations: ({ view }) =>
        handleRequest(user => ({
          items: applyEvaluationView(this.listEvaluations(), view, user.id),
          nextCursor: null,
        })),
      listSubjects: ({ role }) =>
        handleRequest(() => ({
          items: FAKE_USERS.filter(user => user.role === role),
          nextCursor: null,
        })),
      requestEvaluation: (request, metadata) =>
        handleRequest(
          user => this.createRequest(catalog, request, user.id),
          metadata,
        ),
      completeEvaluation: (id, answers, metadata) =>
        handleRequest(user => {
          const evaluation = this.evaluationsById.get(id);
          if (evaluation?.evaluatorId !== user.id) {
            throw createNotFoundError('evaluation');
          }
          return this.saveEvaluation(
            completeEvaluation(evaluation, answers, new Date().toISOString()),
          );
        }, metadata),
    });
  }
}
