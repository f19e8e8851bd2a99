import { expect, it } from 'vitest';
import { postDeactivation } from '../../../../test/memberships';
import {
  listShifts,
  previewPattern,
  publishPreview,
} from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();

it('publishes no shift for a trainee who was deactivated after the preview', async () => {
  const coordinator = await server.createUser('coordinator');
  const resident = await server.createUser('gme');
  const { body: preview } = await previewPattern(coordinator, [resident]);
  await postDeactivation(coordinator, resident);

  const { status } = await publishPreview(coordinator, preview);

  expect(await listShifts(coordinator)).toHaveLength(0);
  expect(status).toBe(409);
});
