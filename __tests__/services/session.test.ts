import { ApiError, DAY_MS } from '@wardtally/domain';
import { TestDevice } from '../support/TestDevice';

let device;

beforeEach(async () => {
  device = await TestDevice.create();
  await device.signIn('resident');
});

async function restartAfterDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await device.restart();
}

async function attemptRequest() {
  await device.session.api.catalog.getCatalog().catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
}

it('restores the session without a connection', async () => {
  device.setOnline(false);
  await device.restart();
  await attemptRequest();

  expect(device.session.user.email).toBe('resident@example.org');
});

it('ends the session after 30 days without use', async () => {
  await restartAfterDays(30);

  expect(device.session).toBeNull();
  expect(device.refreshToken).toBeNull();
});

it('restarts the 30 days with each use', async () => {
  await restartAfterDays(29);
  await restartAfterDays(29);

  expect(device.session).not.toBeNull();
});

it('ends the session when the server rejects the refresh', async () => {
  device.server.auth.rejectsRefresh = true;
  await device.restart();
  await attemptRequest();

  expect(device.manager.state.getState()).toEqual({
    session: null,
    hasExpired: true,
  });
});

it.each([400, 500, 503])(
  'keeps the session when the refresh fails with %i',
  async status => {
    jest
      .spyOn(device.server.auth, 'refreshSession')
      .mockRejectedValue(new ApiError(status, 'other', 'Failed.'));
    await device.restart();
    await attemptRequest();

    expect(device.session).not.toBeNull();
  },
);

it('keeps the session when a refresh reply is lost', async () => {
  await device.restart();
  device.server.network.dropsResponses = true;
  await attemptRequest();
  device.server.network.dropsResponses = false;

  expect(await device.session.api.catalog.getCatalog()).toEqual(
    device.server.catalog,
  );
});

it('drops a keychain token that outlived a reinstall', async () => {
  const reinstalledDevice = await TestDevice.create();
  reinstalledDevice.refreshToken = device.refreshToken;

  await reinstalledDevice.restart();

  expect(reinstalledDevice.refreshToken).toBeNull();
});

describe('cached lists', () => {
  beforeEach(() => {
    device.session.queryClient.setQueryData(['list'], ['cached']);
  });

  it('survive a restart', async () => {
    await device.restart();

    expect(device.session.queryClient.getQueryData(['list'])).toEqual([
      'cached',
    ]);
  });

  it('are deleted at sign-out', async () => {
    await device.manager.signOut({ discardUnsent: false });

    expect(
      await device.sqlite.getAllAsync('select * from query_cache', []),
    ).toEqual([]);
  });

  it('are deleted when the session expires', async () => {
    await restartAfterDays(31);

    expect(
      await device.sqlite.getAllAsync('select * from query_cache', []),
    ).toEqual([]);
  });
});
