import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import { addPasskey } from '../../../test/passkeys';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let resident;

beforeEach(async () => {
  for (const table of ['passcodes', 'sessions', 'used_passkey_challenges']) {
    await server.database.deleteFrom(table).execute();
  }
  resident = await server.createUser('gme');
});

/** An instance prunes when it starts. */
async function pruneAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  await (await server.createInstance()).close();
}

async function countRows(table) {
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

function refreshSession(refreshToken) {
  return server.anonymous.post('/api/auth/refresh', { refreshToken });
}

it.each([
  ['passcodes', 10 * MINUTE_MS],
  ['used_passkey_challenges', HOUR_MS],
  ['sessions', 30 * DAY_MS],
])('keeps %s for %i ms', async (table, retentionMs) => {
  await server.anonymous.post('/api/auth/passcodes', { email: resident.email });
  await addPasskey(resident);

  await pruneAfter(retentionMs - 1);
  expect(await countRows(table)).toBe(1);

  await pruneAfter(1);
  expect(await countRows(table)).toBe(0);
});

it('deletes superseded refresh tokens that are 30 days old', async () => {
  const second = await refreshSession(resident.refreshToken);
  server.clock.advanceBy(20 * DAY_MS);
  await refreshSession(second.body.refreshToken);
  expect(await countRows('refresh_tokens')).toBe(3);

  await pruneAfter(10 * DAY_MS);

  expect(await countRows('refresh_tokens')).toBe(2);
});

it('keeps an old token whose successor never reached the device', async () => {
  server.clock.advanceBy(20 * DAY_MS);
  await refreshSession(resident.refreshToken);

  await pruneAfter(20 * DAY_MS);

  expect((await refreshSession(resident.refreshToken)).status).toBe(200);
});
