import { isTrainee, type Person, type Role } from '../auth';
import { addDays, ApiError, createNotFoundError } from '../common';
import { assertEvaluationOpen } from './answers';
import type { EvaluationAudience, EvaluationForm } from './formSchemas';
import type { Evaluation, EvaluationPair } from './schemas';

export const EVALUATION_DUE_DAYS = 14;

export interface EvaluationParticipant extends Person {
  role: Role;
}

export interface EvaluationInput {
  id: string;
  form: EvaluationForm;
  evaluator: EvaluationParticipant;
  subject: EvaluationParticipant;
  dueAt: string;
  createdAt: string;
}

export function getDefaultEvaluationDueDate(today: string): string {
  return addDays(today, EVALUATION_DUE_DAYS);
}

/** Throws a 404 unless `people` holds both members of `pair`. */
export function resolveEvaluationPair(
  pair: EvaluationPair,
  people: readonly EvaluationParticipant[],
): Pick<EvaluationInput, 'evaluator' | 'subject'> {
  const evaluator = people.find(({ id }) => id === pair.evaluatorId);
  const subject = people.find(({ id }) => id === pair.subjectId);
  if (!evaluator || !subject) {
    throw createNotFoundError('person');
  }
  return { evaluator, subject };
}

export function canEvaluateAudience(
  evaluator: { role: Role },
  audience: EvaluationAudience,
): boolean {
  return (
    isTrainee(evaluator) ||
    (evaluator.role === 'faculty' && audience !== 'faculty')
  );
}

function createPairError(message: string): ApiError {
  return new ApiError(422, 'invalid_pair', message);
}

function assertValidPair({ form, evaluator, subject }: EvaluationInput): void {
  if (evaluator.id === subject.id) {
    throw createPairError('Nobody can evaluate themselves.');
  }
  if (subject.role !== form.audience) {
    throw createPairError(
      `“${form.name}” is not a form for evaluating ${subject.fullName}.`,
    );
  }
  if (!canEvaluateAudience(evaluator, form.audience)) {
    throw createPairError('Only trainees evaluate faculty.');
  }
}

export function createAssignedEvaluation(input: EvaluationInput): Evaluation {
  assertValidPair(input);
  const { id, form, evaluator, subject, dueAt, createdAt } = input;
  return {
    id,
    formId: form.id,
    formName: form.name,
    audience: form.audience,
    questionSetId: form.questionSetId,
    questions: form.questions,
    evaluatorId: evaluator.id,
    evaluatorName: evaluator.fullName,
    subjectId: subject.id,
    subjectName: subject.fullName,
    onDemand: false,
    requesterId: null,
    status: 'assigned',
    answers: {},
    dueAt,
    createdAt,
    remindedAt: null,
    completedAt: null,
    version: 1,
  };
}

export function createRequestedEvaluation(
  input: EvaluationInput,
  requesterId: string,
): Evaluation {
  const { evaluator, subject } = input;
  const isEvaluator = requesterId === evaluator.id;
  const isOwnRequest = isEvaluator || requesterId === subject.id;
  // Trainees may not read each other's names, so a peer's id is not disclosed.
  const isPeerRequest =
    evaluator.id !== subject.id && isTrainee(evaluator) && isTrainee(subject);
  if (!isOwnRequest || isPeerRequest) {
    throw createNotFoundError('person');
  }
  if (!isEvaluator && !isTrainee(subject)) {
    throw createPairError('Faculty cannot request evaluations of themselves.');
  }
  return { ...createAssignedEvaluation(input), onDemand: true, requesterId };
}

/** A subject cannot withdraw, because the evaluator may have answered offline. */
export function canWithdrawEvaluation(
  user: { id: string; role: Role },
  { requesterId, evaluatorId }: Evaluation,
): boolean {
  return (
    user.role === 'coordinator' ||
    (requesterId === user.id && evaluatorId === user.id)
  );
}

export function assertEvaluationWithdrawable(
  user: { id: string; role: Role },
  evaluation: Evaluation,
): void {
  assertEvaluationOpen(evaluation);
  if (!canWithdrawEvaluation(user, evaluation)) {
    throw new ApiError(
      422,
      'not_withdrawable',
      'Only your coordinator can withdraw this evaluation.',
    );
  }
}

/** Pairs each evaluator with each subject other than themselves. */
export function listEvaluationPairs(
  evaluatorIds: readonly string[],
  subjectIds: readonly string[],
): EvaluationPair[] {
  return evaluatorIds.flatMap(evaluatorId =>
    subjectIds
      .filter(subjectId => subjectId !== evaluatorId)
      .map(subjectId => ({ evaluatorId, subjectId })),
  );
}

export function assertEvaluationDueDate(dueAt: string, today: string): void {
  if (dueAt < today) {
    throw new ApiError(
      422,
      'invalid_due_date',
      'The due date cannot be in the past.',
    );
  }
}

/** A request that was saved before its form was retired is still valid. */
export function assertEvaluationFormActive(
  { name, retiredAt }: EvaluationForm,
  savedAt: string,
): void {
  if (retiredAt !== null && Date.parse(retiredAt) <= Date.parse(savedAt)) {
    throw new ApiError(
      422,
      'form_retired',
      `“${name}” is no longer in use. Choose another form.`,
    );
  }
}
