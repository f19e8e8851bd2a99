import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postCompletion,
  postRequest,
  SCALE_ID,
  TEXT_ID,
  YESNO_ID,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let resident;
let faculty;
let evaluation;

beforeEach(async () => {
  resident = await server.createUser('gme');
  faculty = await server.createUser('faculty');
  const form = await insertForm(server, 'gme');
  evaluation = (
    await postRequest(resident, { form, evaluator: faculty, subject: resident })
  ).body;
});

it('shows the answers to the trainee and the coordinator', async () => {
  const coordinator = await server.createUser('coordinator');
  const answers = { [SCALE_ID]: 5, [YESNO_ID]: false, [TEXT_ID]: 'Thorough' };

  await postCompletion(faculty, evaluation, answers);

  expect(await listItems(resident, 'evaluations?view=about_me')).toMatchObject([
    { answers },
  ]);
  expect(
    await listItems(coordinator, 'evaluations?view=completed'),
  ).toMatchObject([{ answers }]);
});

it('stores nothing for an unanswered yes/no or blank text', async () => {
  const { body } = await postCompletion(faculty, evaluation, {
    [SCALE_ID]: 1,
    [TEXT_ID]: '  ',
  });

  expect(body.answers).toEqual({ [SCALE_ID]: 1 });
});

it.each([
  ['a missing scale answer', { [SCALE_ID]: undefined }, 'missing_answer'],
  ['a rating of 0', { [SCALE_ID]: 0 }, 'invalid_answer'],
  ['a rating above scaleMax', { [SCALE_ID]: 6 }, 'invalid_answer'],
  ['a fractional rating', { [SCALE_ID]: 2.5 }, 'invalid_request'],
  ['text for a yes/no', { [YESNO_ID]: 'no' }, 'invalid_answer'],
  ['an unknown question', { [randomUUID()]: 3 }, 'invalid_answer'],
  ['a NUL character', { [TEXT_ID]: 'a\0b' }, 'invalid_request'],
])('rejects %s', async (_name, overrides, expectedCode) => {
  const { body } = await postCompletion(faculty, evaluation, {
    [SCALE_ID]: 3,
    ...overrides,
  });

  expect(body.code).toBe(expectedCode);
});

it('rejects a second completion and keeps the first answers', async () => {
  await postCompletion(faculty, evaluation, { [SCALE_ID]: 2 });

  const { status } = await postCompletion(faculty, evaluation, {
    [SCALE_ID]: 5,
  });

  expect(status).toBe(409);
  expect(await listItems(faculty, 'evaluations?view=by_me')).toMatchObject([
    { answers: { [SCALE_ID]: 2 } },
  ]);
});

it('accepts an overdue evaluation', async () => {
  server.clock.advanceBy(20 * DAY_MS);
  await server.signIn(faculty);

  expect((await postCompletion(faculty, evaluation)).status).toBe(200);
});

it('dates a queued completion at the time it was saved', async () => {
  server.clock.advanceBy(2 * DAY_MS);
  await server.signIn(faculty);

  const { body } = await postCompletion(faculty, evaluation, undefined, {
    'queued-seconds': '86400',
  });

  expect(body.completedAt).toBe('2027-01-09T17:00:00.000Z');
});

it('answers 404 when the subject tries to complete it', async () => {
  expect((await postCompletion(resident, evaluation)).status).toBe(404);
});

it.each([
  ['another trainee', () => server.createUser('gme')],
  ['other faculty', () => server.createUser('faculty')],
  [
    'the coordinator of another program',
    async () =>
      server.createUser('coordinator', {
        program: await server.createProgram(),
      }),
  ],
])('hides the evaluation from %s', async (_name, createReader) => {
  await postCompletion(faculty, evaluation);
  const reader = await createReader();

  expect(
    await listItems(reader, `evaluations?subjectId=${resident.id}`),
  ).toEqual([]);
  expect(
    (await reader.api.get(`/api/evaluations/${evaluation.id}`)).status,
  ).toBe(404);
});

it('audits the completion without its answers', async () => {
  await postCompletion(faculty, evaluation);

  const events = await server.listAuditEvents(evaluation.id);

  expect(events.map(({ action }) => action)).toEqual([
    'evaluation.request',
    'evaluation.complete',
  ]);
  expect(JSON.stringify(events)).not.toContain(SCALE_ID);
});
