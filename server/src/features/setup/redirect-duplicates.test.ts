import { expect, it } from 'vitest';
import { insertForm, postRequest } from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';
import { setUpWaitingWorkFixture } from '../../../test/waiting-work';

const server = setUpTestServer();
const work = setUpWaitingWorkFixture(server);

it('withdraws an evaluation that both evaluators had started themselves', async () => {
  const form = await insertForm(server, 'gme');
  const subject = await server.createUser('gme');
  const formerEvaluator = await server.createUser('faculty');
  for (const evaluator of [formerEvaluator, work.successor]) {
    await postRequest(evaluator, { form, evaluator, subject });
  }

  const { body } = await work.deactivateAndRedirect(formerEvaluator);

  expect(body).toEqual({ redirectedCount: 0, withdrawnCount: 1 });
});
