import { MINUTE_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  insertForm,
  listItems,
  postAssignment,
  postCompletion,
} from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const SAVED_BEFORE_WITHDRAWAL = { 'Queued-Seconds': '60' };
let faculty;
let resident;
let evaluation;

beforeEach(async () => {
  const coordinator = await server.createUser('coordinator');
  faculty = await server.createUser('faculty');
  resident = await server.createUser('gme');
  await postAssignment(coordinator, await insertForm(server, 'gme'), [
    [faculty, resident],
  ]);
  [evaluation] = await listItems(faculty, 'evaluations');
  const [assignment] = await listItems(coordinator, 'evaluation-assignments');
  server.clock.advanceBy(5 * MINUTE_MS);
  await coordinator.api.delete(`/api/evaluation-assignments/${assignment.id}`);
});

it('accepts answers that were saved before the withdrawal', async () => {
  await postCompletion(faculty, evaluation, undefined, SAVED_BEFORE_WITHDRAWAL);

  expect(await listItems(resident, 'evaluations')).toMatchObject([
    { id: evaluation.id, status: 'completed' },
  ]);
});

it('rejects answers that were saved after the withdrawal', async () => {
  expect((await postCompletion(faculty, evaluation)).status).toBe(404);
});

it('lets only the evaluator restore a withdrawn evaluation', async () => {
  await postCompletion(
    resident,
    evaluation,
    undefined,
    SAVED_BEFORE_WITHDRAWAL,
  );

  expect(await listItems(faculty, 'evaluations')).toEqual([]);
});
