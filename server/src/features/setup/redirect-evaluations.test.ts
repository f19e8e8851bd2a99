import { beforeEach, describe, expect, it } from 'vitest';
import {
  insertForm,
  postAssignment,
  postCompletion,
  postRequest,
} from '../../../test/evaluations';
import { putMembership } from '../../../test/memberships';
import { setUpTestServer } from '../../../test/test-server';
import { setUpWaitingWorkFixture } from '../../../test/waiting-work';

const server = setUpTestServer();
const work = setUpWaitingWorkFixture(server);
let request;

beforeEach(async () => {
  request = {
    form: await insertForm(server, 'gme'),
    evaluator: await server.createUser('faculty'),
    subject: await server.createUser('gme'),
  };
});

it.each(['subject', 'evaluator'])(
  'lets the new evaluator complete what the %s requested',
  async requester => {
    const { body: evaluation } = await postRequest(request[requester], request);

    await work.deactivateAndRedirect(request.evaluator);

    expect(
      (await postCompletion(work.successor, evaluation)).body,
    ).toMatchObject({ status: 'completed', evaluatorName: 'Marcus Adeyemi' });
  },
);

it('withdraws an assignment that the new evaluator already has', async () => {
  const { form, evaluator, subject } = request;
  await postAssignment(work.coordinator, form, [
    [evaluator, subject],
    [work.successor, subject],
  ]);

  const { body } = await work.deactivateAndRedirect(evaluator);

  expect(body).toEqual({ redirectedCount: 0, withdrawnCount: 1 });
  expect(await work.listItems(evaluator)).toEqual([]);
});

it('withdraws a request that the new evaluator already has', async () => {
  await postRequest(request.subject, request);
  await postRequest(request.subject, { ...request, evaluator: work.successor });

  const { body } = await work.deactivateAndRedirect(request.evaluator);

  expect(body).toEqual({ redirectedCount: 0, withdrawnCount: 1 });
});

it('does not list a completed evaluation', async () => {
  const { body: evaluation } = await postRequest(request.subject, request);
  await postCompletion(request.evaluator, evaluation);

  await server.deactivateUser(request.evaluator);

  expect(await work.listItems(request.evaluator)).toEqual([]);
});

it.each([
  ['coordinator', 1],
  ['gme', 0],
])(
  'after the evaluator becomes a %s, lists %i',
  async (role, expectedCount) => {
    await postRequest(request.subject, request);

    await putMembership(work.coordinator, request.evaluator, { role });

    expect(await work.listItems(request.evaluator)).toHaveLength(expectedCount);
  },
);

describe("a trainee's open evaluation of a faculty member", () => {
  let trainee;
  let faculty;
  let evaluation;

  beforeEach(async () => {
    ({ subject: trainee, evaluator: faculty } = request);
    const form = await insertForm(server, 'faculty');
    evaluation = (
      await postRequest(trainee, { form, evaluator: trainee, subject: faculty })
    ).body;
    await server.deactivateUser(trainee);
    await server.deactivateUser(faculty);
  });

  it('is neither listed nor counted', async () => {
    expect(await work.listItems(trainee)).toEqual([]);
    expect(await work.listItems(faculty)).toEqual([]);
    expect(await work.listFormerAssignees()).toEqual([]);
  });

  it('cannot be redirected', async () => {
    expect((await work.postRedirection(trainee, [evaluation])).status).toBe(
      404,
    );
  });
});
