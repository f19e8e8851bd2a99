import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/test-server';
import { findActiveUser } from '../features/auth/users.queries';
import { appointCoordinator } from './appoint-coordinator';

const server = setUpTestServer();
const NEW_ACCOUNT = {
  directoryId: 'new-coordinator',
  email: 'ada@example.org',
  fullName: 'Ada Moss',
};

function appointAccount(account, programNameOrId = server.program.id) {
  return server.database.runTransaction(transaction =>
    appointCoordinator(
      transaction,
      programNameOrId,
      account,
      server.clock.now(),
    ),
  );
}

it('adds a person who is in no program', async () => {
  await appointAccount(NEW_ACCOUNT);

  expect(
    await findActiveUser(server.database, NEW_ACCOUNT.directoryId),
  ).toMatchObject({ role: 'coordinator', programId: server.program.id });
});

it('promotes a member and audits the change', async () => {
  const faculty = await server.createUser('faculty');

  await appointAccount(faculty);

  expect(await server.listAuditEvents(faculty.id)).toMatchObject([
    { before: { role: 'faculty' }, after: { role: 'coordinator' } },
  ]);
  await server.signIn(faculty);
  expect((await faculty.api.get('/api/trainees')).status).toBe(200);
});

it('refuses a member of another program', async () => {
  const program = await server.createProgram();
  const outsider = await server.createUser('faculty', { program });

  await expect(appointAccount(outsider)).rejects.toThrow(
    'is in another program',
  );
});

it('lists the ids when two programs share the name', async () => {
  await server.createProgram({ name: 'Urology' });
  const { id } = await server.createProgram({ name: 'Urology' });

  await expect(appointAccount(NEW_ACCOUNT, 'urology')).rejects.toThrow(
    new RegExp(`matches 2 programs.*${id}`, 's'),
  );
});
