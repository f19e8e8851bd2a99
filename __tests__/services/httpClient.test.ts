import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeCatalog, FAKE_USERS } from '../../dev/fakeApi/fakeData';
import { createHttpApiClient } from '../../src/services/api';
import { NetworkError } from '../../src/services/errors';
import { SessionTokens } from '../../src/services/session/SessionTokens';

const UNAUTHENTICATED = [401, { code: 'unauthenticated', message: 'Sign in.' }];
const REFRESHED = [
  200,
  { accessToken: 'renewed', refreshToken: 'next', user: FAKE_USERS[0] },
];

let httpServer;
let requests;
let respondToCall;
let respondToRefresh;
let onSessionEnded;
let api;

beforeEach(async () => {
  jest.useRealTimers();
  requests = [];
  respondToRefresh = jest.fn(() => REFRESHED);
  httpServer = createServer((request, response) => {
    requests.push(request);
    const [status, body] =
      request.url === '/api/auth/refresh'
        ? respondToRefresh()
        : respondToCall(request);
    response.writeHead(status, { connection: 'close' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  const client = createHttpApiClient(
    `http://127.0.0.1:${httpServer.address().port}`,
  );
  const tokenStore = { readToken: async () => 'stored', writeToken: jest.fn() };
  onSessionEnded = jest.fn();
  const listener = { onUserRefreshed: jest.fn(), onSessionEnded };
  api = client.createApi(
    new SessionTokens(client.auth, tokenStore, listener, 'expired'),
  );
});

afterEach(() => new Promise(resolve => httpServer.close(resolve)));

it('makes one refresh for six calls with an expired token', async () => {
  const catalog = createFakeCatalog();
  respondToCall = ({ headers }) =>
    headers.authorization === 'Bearer renewed'
      ? [200, catalog]
      : UNAUTHENTICATED;

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => api.catalog.getCatalog()),
  );

  expect(responses).toEqual(Array(6).fill(catalog));
  expect(respondToRefresh).toHaveBeenCalledTimes(1);
});

it('retries a call only once', async () => {
  respondToCall = jest.fn(() => UNAUTHENTICATED);

  await expect(api.catalog.getCatalog()).rejects.toMatchObject({ status: 401 });
  expect(respondToCall).toHaveBeenCalledTimes(2);
});

it.each([
  [200, '<html>Guest Wi-Fi</html>'],
  [200, { portal: true }],
  [403, '<html>Blocked</html>'],
])(
  'treats a %i that is not the API’s JSON as a network error',
  async (status, body) => {
    respondToCall = () => [status, body];

    await expect(api.catalog.getCatalog()).rejects.toBeInstanceOf(NetworkError);
  },
);

it('does not sign out when a portal answers the refresh with 401', async () => {
  respondToCall = () => UNAUTHENTICATED;
  respondToRefresh = () => [401, '<html>Log in to the network</html>'];

  await expect(api.catalog.getCatalog()).rejects.toBeInstanceOf(NetworkError);
  expect(onSessionEnded).not.toHaveBeenCalled();
});

it('sends the key, time zone and age of a queued write', async () => {
  respondToCall = () => [404, { code: 'not_found', message: 'Not found.' }];
  const metadata = {
    idempotencyKey: 'key-1',
    timeZone: 'Asia/Tokyo',
    queuedSeconds: 90,
  };

  await expect(
    api.hours.deleteEntry({ id: 'entry-1', version: 2 }, metadata),
  ).rejects.toThrow('Not found.');
  expect(requests[0].url).toBe('/api/hour-entries/entry-1?version=2');
  expect(requests[0].headers).toMatchObject({
    'idempotency-key': 'key-1',
    'time-zone': 'Asia/Tokyo',
    'queued-seconds': '90',
  });
});

it('adds the time spent refreshing to the age of a queued write', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  respondToCall = () => UNAUTHENTICATED;
  respondToRefresh = () => {
    now.mockReturnValue(600_000);
    return REFRESHED;
  };

  await api.hours
    .deleteEntry(
      { id: 'entry-1', version: 1 },
      { idempotencyKey: 'key-1', queuedSeconds: 5 },
    )
    .catch(() => now.mockRestore());

  expect(requests.at(-1).headers['queued-seconds']).toBe('605');
});
