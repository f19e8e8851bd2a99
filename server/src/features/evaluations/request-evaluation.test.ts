import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postCompletion,
  postRequest,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let student;
let faculty;
let request;

beforeEach(async () => {
  student = await server.createUser('ume');
  faculty = await server.createUser('faculty');
  request = {
    form: await insertForm(server, 'ume'),
    evaluator: faculty,
    subject: student,
  };
});

it('creates an assignment for the evaluator, due in 14 days', async () => {
  const { status, body } = await postRequest(student, request);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'assigned',
    onDemand: true,
    dueAt: '2027-01-22',
  });
  expect(await listItems(faculty, 'evaluations')).toEqual([body]);
});

it('mails the evaluator, with markup in a name as plain text', async () => {
  const subject = await server.createUser('ume', { fullName: '<b>Ada</b>' });

  await postRequest(subject, { ...request, subject });

  const [message] = await server.receiveMail(faculty);
  expect(message.text).toContain('<b>Ada</b> asked you for an evaluation');
  expect(message.html).toBeUndefined();
});

it('sends no mail to a requester who is the evaluator', async () => {
  expect((await postRequest(faculty, request)).status).toBe(201);

  expect(await server.receiveMail(faculty)).toEqual([]);
});

describe('a repeated request', () => {
  let openRequest;

  beforeEach(async () => {
    openRequest = (await postRequest(student, request)).body;
  });

  it('returns the open one without another mail', async () => {
    expect((await postRequest(student, request)).body).toEqual(openRequest);
    expect(await server.receiveMail(faculty)).toHaveLength(1);
  });

  it('accepts a completion that was queued under its own id', async () => {
    const id = randomUUID();
    await postRequest(faculty, { ...request, id });

    const { body } = await postCompletion(faculty, { id });

    expect(body).toMatchObject({ id: openRequest.id, status: 'completed' });
  });

  it('creates a new evaluation once the first is completed', async () => {
    await postCompletion(faculty, openRequest);

    await postRequest(student, request);

    expect(await listItems(student, 'evaluations?view=requested')).toHaveLength(
      2,
    );
  });
});

it('rejects a trainee as both evaluator and subject', async () => {
  const { body } = await postRequest(student, {
    ...request,
    evaluator: student,
  });

  expect(body.code).toBe('invalid_pair');
});

it('rejects a form whose audience is not the role of the subject', async () => {
  const form = await insertForm(server, 'gme');

  expect((await postRequest(student, { ...request, form })).body.code).toBe(
    'invalid_pair',
  );
});

it('rejects faculty as the requesting subject', async () => {
  const form = await insertForm(server, 'faculty');

  const { body } = await postRequest(faculty, {
    form,
    evaluator: student,
    subject: faculty,
  });

  expect(body.code).toBe('invalid_pair');
});

it.each([
  [
    'another trainee as the subject',
    async () => ({ subject: await server.createUser('ume') }),
  ],
  [
    'another trainee as the evaluator',
    async () => ({ evaluator: await server.createUser('gme') }),
  ],
  [
    'a coordinator as the evaluator',
    async () => ({ evaluator: await server.createUser('coordinator') }),
  ],
  [
    'faculty of another program',
    async () => ({
      evaluator: await server.createUser('faculty', {
        program: await server.createProgram(),
      }),
    }),
  ],
  [
    'a form of another program',
    async () => ({
      form: await insertForm(server, 'ume', await server.createProgram()),
    }),
  ],
  [
    'questions of another form',
    async () => ({
      questionSetId: (await insertForm(server, 'ume')).questionSetId,
    }),
  ],
])('answers 404 for %s', async (_name, buildOverrides) => {
  const { status } = await postRequest(student, {
    ...request,
    ...(await buildOverrides()),
  });

  expect(status).toBe(404);
});

it.each([
  ['accepts a request saved before', '3600', 201],
  ['rejects a request saved after', '0', 404],
])(
  '%s the evaluator was deactivated',
  async (_name, queuedSeconds, expectedStatus) => {
    await server.deactivateUser(faculty);

    const { status } = await postRequest(student, request, {
      'queued-seconds': queuedSeconds,
    });

    expect(status).toBe(expectedStatus);
  },
);

describe('withdrawing', () => {
  it('deletes an evaluation that its evaluator started', async () => {
    const { body } = await postRequest(faculty, request);

    await faculty.api.delete(`/api/evaluations/${body.id}`);

    expect(await listItems(faculty, 'evaluations')).toEqual([]);
  });

  it('is rejected for both participants if the subject requested it', async () => {
    const path = `/api/evaluations/${(await postRequest(student, request)).body.id}`;

    expect((await student.api.delete(path)).body.code).toBe('not_withdrawable');
    expect((await faculty.api.delete(path)).body.code).toBe('not_withdrawable');
  });
});
