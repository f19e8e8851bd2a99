import { randomUUID } from 'node:crypto';
import { FAKE_USERS } from '../../dev/fakeApi/fakeData';

function getUserId(login) {
  return FAKE_USERS.find(({ email }) => email === `${login}@example.org`).id;
}

/** Stores an open "Shift feedback" by `faculty` on the fake server. */
export function seedEvaluation(
  { server },
  subjectLogin = 'resident',
  overrides = {},
) {
  const subjectId = getUserId(subjectLogin);
  const request = {
    id: randomUUID(),
    formId: server.catalog.forms.find(({ name }) => name === 'Shift feedback')
      .id,
    evaluatorId: getUserId('faculty'),
    subjectId,
  };
  const evaluation = server.evaluations.createRequest(
    server.catalog,
    request,
    subjectId,
  );
  return server.evaluations.saveEvaluation({ ...evaluation, ...overrides });
}
