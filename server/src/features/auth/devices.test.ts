import { DAY_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let firstDevice;
let secondDevice;

beforeEach(async () => {
  firstDevice = await server.createUser('gme');
  secondDevice = await server.signIn({ ...firstDevice }, 'iPad');
});

async function listDevices({ api }) {
  return (await api.get('/api/devices')).body.items;
}

it('lists the current device first', async () => {
  expect(await listDevices(secondDevice)).toMatchObject([
    { deviceName: 'iPad', isCurrent: true },
    { deviceName: 'Unknown device', isCurrent: false },
  ]);
});

it('omits a device that has been idle for 30 days', async () => {
  server.clock.advanceBy(30 * DAY_MS);

  const newDevice = await server.signIn({ ...firstDevice }, 'iPhone');

  expect(await listDevices(newDevice)).toMatchObject([
    { deviceName: 'iPhone' },
  ]);
});

it('revokes both tokens of a device that is signed out', async () => {
  const [{ id }] = await listDevices(secondDevice);

  await firstDevice.api.delete(`/api/devices/${id}`);

  const { api, refreshToken } = secondDevice;
  const refresh = await api.post('/api/auth/refresh', { refreshToken });
  expect(refresh.body.code).toBe('session_ended');
  expect((await api.get('/api/catalog')).status).toBe(401);
});

it("answers 404 for another user's device", async () => {
  const [{ id }] = await listDevices(secondDevice);
  const { api } = await server.createUser('coordinator');

  expect((await api.delete(`/api/devices/${id}`)).status).toBe(404);
  expect(await listDevices(secondDevice)).toHaveLength(2);
});
