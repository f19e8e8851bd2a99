import { beforeEach, describe, expect, it } from 'vitest';
import { insertUser } from '../../../../dev/database/records';
import {
  postDeactivation,
  postReactivation,
  putMembership,
} from '../../../test/memberships';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
});

async function getPage(query = '') {
  return (await coordinator.api.get(`/api/memberships${query}`)).body;
}

function refreshSession({ refreshToken }) {
  return server.anonymous.post('/api/auth/refresh', { refreshToken });
}

function demoteCoordinator(actor, member) {
  return putMembership(actor, member, { role: 'faculty' });
}

describe('the list', () => {
  it('separates active from deactivated people', async () => {
    await postDeactivation(coordinator, resident);

    expect((await getPage()).items).toMatchObject([{ id: coordinator.id }]);
    expect((await getPage('?status=deactivated')).items).toMatchObject([
      { id: resident.id },
    ]);
  });

  it('pages through people with the same name', async () => {
    for (let index = 0; index < 260; index += 1) {
      await insertUser(server.database, server.program, {
        ...resident,
        email: `${index}.${resident.email}`,
      });
    }

    const firstPage = await getPage();
    const secondPage = await getPage(`?cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([262, 262]);
  });
});

describe('an update', () => {
  it('changes the home department without ending sessions', async () => {
    const homeDepartmentId = server.program.departmentIds['Critical Care'];

    await putMembership(coordinator, resident, { homeDepartmentId });

    expect((await refreshSession(resident)).body.user).toMatchObject({
      homeDepartmentId,
    });
  });

  it('ends sessions when the role changes', async () => {
    await putMembership(coordinator, resident, { role: 'faculty' });

    expect((await refreshSession(resident)).body.code).toBe('session_ended');
  });

  it('is audited', async () => {
    await putMembership(coordinator, resident, { role: 'faculty' });

    expect(await server.listAuditEvents(resident.id)).toMatchObject([
      {
        action: 'member.update',
        actorId: coordinator.id,
        before: { role: 'gme' },
        after: { role: 'faculty' },
      },
    ]);
  });

  it('rejects a stale version', async () => {
    await putMembership(coordinator, resident, { role: 'faculty' });

    const { body } = await putMembership(coordinator, resident, {
      role: 'ume',
    });

    expect(body.code).toBe('version_conflict');
  });

  it("answers 404 for another program's department", async () => {
    const { departmentIds } = await server.createProgram();

    const { status } = await putMembership(coordinator, resident, {
      homeDepartmentId: departmentIds['Critical Care'],
    });

    expect(status).toBe(404);
  });
});

describe('a deactivated person', () => {
  let membership;

  beforeEach(async () => {
    membership = (await postDeactivation(coordinator, resident)).body;
  });

  it('has no sessions', async () => {
    const sessions = await server.database
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', resident.id)
      .execute();

    expect(sessions).toEqual([]);
  });

  it('is reactivated after their address has changed', async () => {
    const email = `renamed.${resident.email}`;
    server.directory.accountsById.get(resident.directoryId).email = email;

    const { body } = await postReactivation(coordinator, membership, {
      role: 'faculty',
    });

    expect(body).toMatchObject({
      id: resident.id,
      email,
      role: 'faculty',
      deactivatedAt: null,
    });
  });

  it('is not reactivated after leaving the directory', async () => {
    server.directory.accountsById.delete(resident.directoryId);

    const { body } = await postReactivation(coordinator, membership);

    expect(body.code).toBe('not_in_directory');
  });
});

describe.each([
  ['deactivating', postDeactivation],
  ['demoting', demoteCoordinator],
])('%s a coordinator', (_name, removeCoordinator) => {
  it('is refused for the last one', async () => {
    const { body } = await removeCoordinator(coordinator, coordinator);

    expect(body.code).toBe('last_coordinator');
  });

  it.each([
    ['each other', [1, 0]],
    ['themselves', [0, 1]],
  ])(
    'leaves one when two remove %s at once',
    async (_targets, targetIndexes) => {
      const coordinators = [
        coordinator,
        await server.createUser('coordinator'),
      ];

      const responses = await Promise.all(
        coordinators.map((actor, index) =>
          removeCoordinator(actor, coordinators[targetIndexes[index]]),
        ),
      );

      expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    },
  );
});

describe.each([
  ['reading', (actor, { id }) => actor.api.get(`/api/memberships/${id}`)],
  ['updating', putMembership],
  ['deactivating', postDeactivation],
  ['reactivating', postReactivation],
])('%s a person', (_name, sendRequest) => {
  it('answers 404 to the coordinator of another program', async () => {
    const program = await server.createProgram();
    const otherCoordinator = await server.createUser('coordinator', {
      program,
    });

    expect((await sendRequest(otherCoordinator, resident)).status).toBe(404);
  });

  it('is forbidden to other roles', async () => {
    expect((await sendRequest(resident, resident)).status).toBe(403);
  });
});
