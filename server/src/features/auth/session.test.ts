import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../test/api-client';
import { postEntry } from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const SESSION_ENDED = { status: 401, body: { code: 'session_ended' } };
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
});

function refreshSession(refreshToken) {
  return server.anonymous.post('/api/auth/refresh', { refreshToken });
}

async function rotateToken(refreshToken) {
  return (await refreshSession(refreshToken)).body.refreshToken;
}

async function getCatalogStatus(api) {
  return (await api.get('/api/catalog')).status;
}

describe('access token', () => {
  it('is required', async () => {
    expect(await getCatalogStatus(server.anonymous)).toBe(401);
  });

  it('is rejected when its signature belongs to another token', async () => {
    const otherUser = await server.createUser('gme');
    const [header, payload] = resident.accessToken.split('.');
    const forgedToken = [
      header,
      payload,
      otherUser.accessToken.split('.')[2],
    ].join('.');

    expect(
      await getCatalogStatus(createApiClient(server.app, forgedToken)),
    ).toBe(401);
  });

  it('expires after 15 minutes', async () => {
    server.clock.advanceBy(15 * MINUTE_MS - 1000);
    expect(await getCatalogStatus(resident.api)).toBe(200);

    server.clock.advanceBy(1000);
    expect(await getCatalogStatus(resident.api)).toBe(401);
  });

  it('stops working at sign-out, and so does the refresh token', async () => {
    await resident.api.post('/api/auth/sign-out');

    expect(await getCatalogStatus(resident.api)).toBe(401);
    expect(await refreshSession(resident.refreshToken)).toMatchObject(
      SESSION_ENDED,
    );
  });

  it('updates lastActiveAt when used', async () => {
    server.clock.advanceBy(5 * MINUTE_MS);
    await getCatalogStatus(resident.api);

    const user = await server.database
      .selectFrom('users')
      .select('lastActiveAt')
      .where('id', '=', resident.id)
      .executeTakeFirst();
    expect(user.lastActiveAt).toBe('2027-01-08T17:05:00.000Z');
  });
});

describe('30 days of inactivity', () => {
  it('end the session', async () => {
    server.clock.advanceBy(30 * DAY_MS);

    expect(await refreshSession(resident.refreshToken)).toMatchObject(
      SESSION_ENDED,
    );
  });

  it('restart with each use', async () => {
    server.clock.advanceBy(29 * DAY_MS);
    const nextToken = await rotateToken(resident.refreshToken);
    server.clock.advanceBy(29 * DAY_MS);

    expect((await refreshSession(nextToken)).status).toBe(200);
  });

  it('are counted per device', async () => {
    const idleDeviceToken = resident.refreshToken;
    server.clock.advanceBy(29 * DAY_MS);
    await server.signIn(resident);
    server.clock.advanceBy(2 * DAY_MS);

    expect(await refreshSession(idleDeviceToken)).toMatchObject(SESSION_ENDED);
  });
});

describe('refresh token rotation', () => {
  it('signs nobody out when a refresh response is lost', async () => {
    await rotateToken(resident.refreshToken);
    const nextToken = await rotateToken(resident.refreshToken);

    expect((await refreshSession(nextToken)).status).toBe(200);
  });

  it('ends the session when a token is used after its successor', async () => {
    const secondToken = await rotateToken(resident.refreshToken);
    const thirdToken = await rotateToken(secondToken);

    expect(await refreshSession(resident.refreshToken)).toMatchObject(
      SESSION_ENDED,
    );
    expect(await refreshSession(thirdToken)).toMatchObject(SESSION_ENDED);
  });

  it('ends the session when two successors of one token are both used', async () => {
    const firstSuccessor = await rotateToken(resident.refreshToken);
    const secondSuccessor = await rotateToken(resident.refreshToken);
    await rotateToken(firstSuccessor);

    expect(await refreshSession(secondSuccessor)).toMatchObject(SESSION_ENDED);
  });
});

describe('directory check on refresh', () => {
  it('ends the session of a person who left, and keeps their records', async () => {
    await postEntry(resident);
    server.directory.accountsById.delete(resident.directoryId);

    expect(await refreshSession(resident.refreshToken)).toMatchObject(
      SESSION_ENDED,
    );
    const entries = await server.database
      .selectFrom('hour_entries')
      .select('id')
      .where('userId', '=', resident.id)
      .execute();
    expect(entries).toHaveLength(1);
  });

  it('relies on the last answer for 24 hours of an outage', async () => {
    server.directory.isAvailable = false;
    server.clock.advanceBy(24 * HOUR_MS);

    expect((await refreshSession(resident.refreshToken)).status).toBe(200);
  });

  it('answers 503 in a longer outage and keeps the session', async () => {
    server.directory.isAvailable = false;
    server.clock.advanceBy(25 * HOUR_MS);
    expect((await refreshSession(resident.refreshToken)).status).toBe(503);

    server.directory.isAvailable = true;
    expect((await refreshSession(resident.refreshToken)).status).toBe(200);
  });
});
