import { randomUUID } from 'node:crypto';
import { insertEvaluationForm } from '../src/features/evaluations/forms.queries';

export const SCALE_ID = randomUUID();
export const YESNO_ID = randomUUID();
export const TEXT_ID = randomUUID();

export const QUESTIONS = [
  { id: SCALE_ID, text: 'Overall', kind: 'scale', scaleMax: 5 },
  { id: YESNO_ID, text: 'Punctual?', kind: 'yesno', scaleMax: 5 },
  { id: TEXT_ID, text: 'Comments', kind: 'text', scaleMax: 5 },
];

export function buildFormBody(audience, overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Rotation',
    audience,
    questions: QUESTIONS,
    ...overrides,
  };
}

export function insertForm(server, audience, program = server.program) {
  return insertEvaluationForm(
    server.database,
    program.id,
    buildFormBody(audience),
  );
}

export function postRequest(
  user,
  { form, evaluator, subject, ...overrides },
  headers?,
) {
  const body = {
    id: randomUUID(),
    formId: form.id,
    evaluatorId: evaluator.id,
    subjectId: subject.id,
    ...overrides,
  };
  return user.api.post('/api/evaluations', body, headers);
}

export function postCompletion(
  user,
  { id },
  answers = { [SCALE_ID]: 4 },
  headers?,
) {
  return user.api.post(`/api/evaluations/${id}/complete`, { answers }, headers);
}

/** Each of `pairs` is [evaluator, subject]. */
export function postAssignment(coordinator, form, pairs, dueAt = '2027-01-15') {
  return coordinator.api.post('/api/evaluation-assignments', {
    id: randomUUID(),
    formId: form.id,
    dueAt,
    pairs: pairs.map(([evaluator, subject]) => ({
      evaluatorId: evaluator.id,
      subjectId: subject.id,
    })),
  });
}

export function putForm(coordinator, form, changes) {
  return coordinator.api.put(`/api/evaluation-forms/${form.id}`, {
    ...form,
    ...changes,
  });
}

export async function listItems(user, route) {
  return (await user.api.get(`/api/${route}`)).body.items;
}
