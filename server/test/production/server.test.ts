import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@wardtally/domain';
import { Client } from 'pg';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { toLocalDateTime } from '../../src/time-zones';
import {
  buildProgramArgs,
  PROGRAM_TIME_ZONE,
  setUpInstitution,
} from './support/institution';

const { deployment, slapd, mailbox } = setUpInstitution();

function postJson(path, body, { accessToken } = {}) {
  return deployment.sendRequest('POST', path, { body, accessToken });
}

async function signIn({ email }) {
  await postJson('/api/auth/passcodes', { email });
  const passcode = mailbox.getLatestPasscode(email);
  return (await postJson('/api/auth/sign-in', { email, passcode })).body;
}

function refreshSession({ refreshToken }) {
  return postJson('/api/auth/refresh', { refreshToken });
}

function getCatalog({ accessToken }) {
  return deployment.sendRequest('GET', '/api/catalog', { accessToken });
}

function buildShift(locationId) {
  const start = new Date(Date.now() - 12 * HOUR_MS);
  return {
    id: randomUUID(),
    date: toLocalDateTime(start, PROGRAM_TIME_ZONE).date,
    start,
    end: new Date(),
    locationId,
    type: 'clinical',
  };
}

it('is installed without development or phone packages', () => {
  const installedPackages = [
    'fastify',
    'vitest',
    'rolldown',
    'react-native',
  ].filter(name =>
    existsSync(join(deployment.rootDirectory, 'node_modules', name)),
  );

  expect(installedPackages).toEqual(['fastify']);
});

it('refuses to start, naming every missing or weak setting', async () => {
  deployment.writeSettings({
    ...deployment.settings,
    APP_SECRET: 'a'.repeat(64),
    MAIL_FROM: '',
    PUBLIC_URL: 'http://wardtally.example.org',
  });

  const { exitCode, output } = await deployment.runScript('start');

  expect(exitCode).toBe(1);
  expect(output).toMatch(/PUBLIC_URL: .*\n.*APP_SECRET: .*\n.*MAIL_FROM: /);
});

describe('with a program created by the command on an empty database', () => {
  let coordinator;

  beforeEach(async () => {
    const person = await slapd.addPerson();
    await deployment.startServer();
    await deployment.runScript(
      'create-program',
      buildProgramArgs(person.email),
    );
    coordinator = await signIn(person);
  });

  it('serves an enrolled resident until they leave the directory', async () => {
    const person = await slapd.addPerson();
    const { homeDepartmentId } = coordinator.user;
    const enrolment = { emails: [person.email], role: 'gme', homeDepartmentId };
    await postJson('/api/members', enrolment, coordinator);

    const resident = await signIn(person);
    const [location] = (await getCatalog(resident)).body.locations;
    expect(
      await postJson('/api/hour-entries', buildShift(location.id), resident),
    ).toMatchObject({ status: 201, body: { status: 'pending' } });
    const renewal = await refreshSession(resident);
    expect(renewal.status).toBe(200);

    await slapd.runAsAdmin(client => client.del(person.dn));

    expect(await refreshSession(renewal.body)).toMatchObject({
      status: 401,
      body: { code: 'session_ended' },
    });
  });

  describe('while the directory is stopped', () => {
    beforeEach(async () => {
      await slapd.stop();
      return () => slapd.start();
    });

    it('answers a request for a passcode with 503', async () => {
      const { email } = coordinator.user;

      expect(await postJson('/api/auth/passcodes', { email })).toMatchObject({
        status: 503,
        body: { code: 'directory_unavailable' },
      });
    });

    it('signs nobody out', async () => {
      expect((await refreshSession(coordinator)).status).toBe(200);
    });
  });

  it('sends security headers', async () => {
    const { headers } = await getCatalog(coordinator);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('finishes a running request after SIGTERM, then exits with 0', async () => {
    const client = new Client(deployment.settings.DATABASE_URL);
    await client.connect();
    await client.query('begin; lock table locations');
    const blockedRequest = getCatalog(coordinator);
    const countWaiters = async () => {
      const { rowCount } = await client.query(
        "select from pg_locks where relation = 'locations'::regclass and not granted",
      );
      return rowCount;
    };
    await vi.waitUntil(countWaiters, { timeout: 30_000 });

    const exit = deployment.stopServer();
    await vi.waitFor(
      () =>
        expect(deployment.sendRequest('GET', '/api/health')).rejects.toThrow(
          'fetch failed',
        ),
      { timeout: 20_000 },
    );
    await client.end();

    expect((await blockedRequest).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });
});
