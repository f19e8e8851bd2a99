import {
  evaluationAssignmentPageSchema,
  evaluationAssignmentSchema,
  evaluationFormPageSchema,
  evaluationFormSchema,
  evaluationPageSchema,
  evaluationReleasePageSchema,
  evaluationSchema,
  evaluationSubjectPageSchema,
  type Evaluation,
  type EvaluationAnswers,
  type EvaluationAssignment,
  type EvaluationForm,
  type EvaluationFormUpdate,
  type EvaluationQuery,
  type EvaluationRelease,
  type EvaluationReleaseQuery,
  type EvaluationRequest,
  type EvaluationSubjectQuery,
  type NewEvaluationAssignment,
  type NewEvaluationForm,
  type Page,
  type PageQuery,
  type Person,
  type RecordVersion,
} from '@wardtally/domain';
import type { HttpClient } from './HttpClient';
import type { WriteMetadata } from './types';

export interface EvaluationsApi {
  listEvaluations(query: EvaluationQuery): Promise<Page<Evaluation>>;
  listReleases(query: EvaluationReleaseQuery): Promise<Page<EvaluationRelease>>;
  listSubjects(query: EvaluationSubjectQuery): Promise<Page<Person>>;
  requestEvaluation(
    request: EvaluationRequest,
    metadata: WriteMetadata,
  ): Promise<Evaluation>;
  completeEvaluation(
    id: string,
    answers: EvaluationAnswers,
    metadata: WriteMetadata,
  ): Promise<Evaluation>;
  remindEvaluation(id: string, metadata: WriteMetadata): Promise<Evaluation>;
  withdrawEvaluation(id: string, metadata: WriteMetadata): Promise<Evaluation>;
  listForms(): Promise<Page<EvaluationForm>>;
  createForm(
    form: NewEvaluationForm,
    metadata: WriteMetadata,
  ): Promise<EvaluationForm>;
  updateForm(
    id: string,
    update: EvaluationFormUpdate,
    metadata: WriteMetadata,
  ): Promise<EvaluationForm>;
  changeFormStatus(
    record: RecordVersion,
    action: 'retire' | 'restore',
    metadata: WriteMetadata,
  ): Promise<EvaluationForm>;
  listAssignments(query: PageQuery): Promise<Page<EvaluationAssignment>>;
  createAssignment(
    assignment: NewEvaluationAssignment,
    metadata: WriteMetadata,
  ): Promise<EvaluationAssignment>;
  remindAssignment(
    id: string,
    metadata: WriteMetadata,
  ): Promise<EvaluationAssignment>;
  withdrawAssignment(
    id: string,
    metadata: WriteMetadata,
  ): Promise<EvaluationAssignment>;
}

export function createEvaluationsApi(http: HttpClient): EvaluationsApi {
  return {
    listEvaluations: query =>
      http.sendRequest('GET', '/evaluations', evaluationPageSchema, { query }),
    listReleases: query =>
      http.sendRequest(
        'GET',
        '/evaluation-releases',
        evaluationReleasePageSchema,
        { query },
      ),
    listSubjects: query =>
      http.sendRequest(
        'GET',
        '/evaluation-subjects',
        evaluationSubjectPageSchema,
        { query },
      ),
    requestEvaluation: (body, metadata) =>
      http.sendRequest('POST', '/evaluations', evaluationSchema, {
        body,
        metadata,
      }),
    completeEvaluation: (id, answers, metadata) =>
      http.sendRequest(
        'POST',
        `/evaluations/${id}/complete`,
        evaluationSchema,
        { body: { answers }, metadata },
      ),
    remindEvaluation: (id, metadata) =>
      http.sendRequest('POST', `/evaluations/${id}/remind`, evaluationSchema, {
        metadata,
      }),
    withdrawEvaluation: (id, metadata) =>
      http.sendRequest('DELETE', `/evaluations/${id}`, evaluationSchema, {
        metadata,
      }),
    listForms: () =>
      http.sendRequest('GET', '/evaluation-forms', evaluationFormPageSchema),
    createForm: (body, metadata) =>
      http.sendRequest('POST', '/evaluation-forms', evaluationFormSchema, {
        body,
        metadata,
      }),
    updateForm: (id, body, metadata) =>
      http.sendRequest('PUT', `/evaluation-forms/${id}`, evaluationFormSchema, {
        body,
        metadata,
      }),
    changeFormStatus: ({ id, version }, action, metadata) =>
      http.sendRequest(
        'POST',
        `/evaluation-forms/${id}/${action}`,
        evaluationFormSchema,
        { body: { version }, metadata },
      ),
    listAssignments: query =>
      http.sendRequest(
        'GET',
        '/evaluation-assignments',
        evaluationAssignmentPageSchema,
        { query },
      ),
    createAssignment: (body, metadata) =>
      http.sendRequest(
        'POST',
        '/evaluation-assignments',
        evaluationAssignmentSchema,
        { body, metadata },
      ),
    remindAssignment: (id, metadata) =>
      http.sendRequest(
        'POST',
        `/evaluation-assignments/${id}/remind`,
        evaluationAssignmentSchema,
        { metadata },
      ),
    withdrawAssignment: (id, metadata) =>
      http.sendRequest(
        'DELETE',
        `/evaluation-assignments/${id}`,
        evaluationAssignmentSchema,
        { metadata },
      ),
  };
}
