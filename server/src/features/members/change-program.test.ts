import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { insertHourEntries } from '../../../../dev/database/records';
import { createApiClient } from '../../../test/api-client';
import { postReactivation } from '../../../test/memberships';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let graduate;
let residencyCoordinator;
let fellowshipCoordinator;

beforeEach(async () => {
  graduate = await server.createUser('gme');
  residencyCoordinator = await server.createUser('coordinator');
  fellowshipCoordinator = await server.createUser('coordinator', {
    program: await server.createProgram(),
  });
  await server.deactivateUser(graduate);
});

async function enrolGraduate({
  api,
  homeDepartmentId,
} = fellowshipCoordinator) {
  const { body } = await api.post('/api/members', {
    emails: [`Ada Moss <${graduate.email}>`],
    role: 'gme',
    homeDepartmentId,
  });
  return body.results[0];
}

async function signInGraduate() {
  const { email } = graduate;
  await server.anonymous.post('/api/auth/passcodes', { email });
  const { body } = await server.anonymous.post('/api/auth/sign-in', {
    email,
    passcode: server.mailbox.getLatestPasscode(email),
  });
  return { ...body.user, api: createApiClient(server.app, body.accessToken) };
}

it('signs a graduate in to their new program', async () => {
  await enrolGraduate();

  expect((await signInGraduate()).programId).toBe(
    fellowshipCoordinator.programId,
  );
});

it('leaves their records with the former program', async () => {
  const [{ id }] = await insertHourEntries(server.database, graduate, [
    { date: '2027-01-07', startTime: '07:00', endTime: '19:00' },
  ]);

  await enrolGraduate();

  const owner = await server.database
    .selectFrom('hour_entries')
    .innerJoin('users', 'users.id', 'userId')
    .select('programId')
    .where('hour_entries.id', '=', id)
    .executeTakeFirst();
  expect(owner).toEqual({ programId: server.program.id });
});

it('does not refresh a session of the former program', async () => {
  await enrolGraduate();

  const { body } = await server.anonymous.post('/api/auth/refresh', {
    refreshToken: graduate.refreshToken,
  });

  expect(body.code).toBe('session_ended');
});

it('lists their earlier passkeys in the new program', async () => {
  await server.database
    .insertInto('passkeys')
    .values({
      userId: graduate.id,
      credentialId: randomUUID(),
      publicKey: Buffer.from('key'),
      signatureCount: 0,
      deviceName: 'iPhone',
      createdAt: server.clock.now().toISOString(),
    })
    .execute();
  await enrolGraduate();

  const { api } = await signInGraduate();

  expect((await api.get('/api/passkeys')).body.items).toMatchObject([
    { deviceName: 'iPhone' },
  ]);
});

it('does not let the former program reactivate them', async () => {
  await enrolGraduate();

  const { body } = await postReactivation(residencyCoordinator, graduate);

  expect(body.code).toBe('in_another_program');
});

it('lets one of two programs enrol them at once', async () => {
  const results = await Promise.all([
    enrolGraduate(residencyCoordinator),
    enrolGraduate(fellowshipCoordinator),
  ]);

  expect(results.filter(({ member }) => member)).toHaveLength(1);
});
