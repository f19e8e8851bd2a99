import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let newEmail;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  newEmail = `${randomUUID()}@example.org`;
  server.directory.addAccount({ email: newEmail, fullName: 'Ada Moss' });
});

function enrolMembers(emails, overrides = {}, user = coordinator) {
  return user.api.post('/api/members', {
    emails,
    role: 'gme',
    homeDepartmentId: user.homeDepartmentId,
    ...overrides,
  });
}

function listOutcomes({ body }) {
  return body.results.map(({ outcome }) => outcome);
}

async function listMembers() {
  return (await coordinator.api.get('/api/members')).body.items;
}

async function createOtherProgramUser(role) {
  return server.createUser(role, { program: await server.createProgram() });
}

it('adds a person under the name that the directory has', async () => {
  await enrolMembers([` ${newEmail.toUpperCase()} `]);

  expect(await listMembers()).toContainEqual({
    id: expect.any(String),
    email: newEmail,
    fullName: 'Ada Moss',
    role: 'gme',
  });
});

it('answers each email in order', async () => {
  const response = await enrolMembers([
    'Ada Moss',
    newEmail,
    'unknown@example.org',
    newEmail,
  ]);

  expect(listOutcomes(response)).toEqual([
    'invalid_email',
    'added',
    'not_in_directory',
    'already_member',
  ]);
});

it('records who added the member', async () => {
  const { body } = await enrolMembers([newEmail]);

  expect(await server.listAuditEvents(body.results[0].member.id)).toMatchObject(
    [{ action: 'member.add', actorId: coordinator.id, after: { role: 'gme' } }],
  );
});

it('does not change the role of an existing member', async () => {
  await enrolMembers([coordinator.email]);

  expect(await listMembers()).toMatchObject([{ role: 'coordinator' }]);
});

describe('a deactivated member', () => {
  let resident;

  beforeEach(async () => {
    resident = await server.createUser('gme');
    await server.deactivateUser(resident);
  });

  it('is reactivated with the same id and the given role', async () => {
    const { body } = await enrolMembers([resident.email], { role: 'faculty' });

    expect(body.results).toMatchObject([
      { outcome: 'reactivated', member: { id: resident.id, role: 'faculty' } },
    ]);
  });

  it('does not get their earlier sessions back', async () => {
    await enrolMembers([resident.email]);

    expect((await resident.api.get('/api/catalog')).status).toBe(401);
  });
});

describe('another program', () => {
  it('keeps its member, whose details are not returned', async () => {
    const { email } = await createOtherProgramUser('gme');

    const { body } = await enrolMembers([email]);

    expect(body.results).toEqual([{ email, outcome: 'in_another_program' }]);
  });

  it('cannot add the same person concurrently', async () => {
    const otherCoordinator = await createOtherProgramUser('coordinator');

    const responses = await Promise.all([
      enrolMembers([newEmail]),
      enrolMembers([newEmail], {}, otherCoordinator),
    ]);

    expect(responses.flatMap(listOutcomes).sort()).toEqual([
      'added',
      'in_another_program',
    ]);
  });

  it('has departments that answer 404', async () => {
    const { homeDepartmentId } = await createOtherProgramUser('gme');

    const { status } = await enrolMembers([newEmail], { homeDepartmentId });

    expect(status).toBe(404);
  });
});

it('rejects a retired home department', async () => {
  await server.database
    .updateTable('departments')
    .set({ retired: true })
    .where('id', '=', coordinator.homeDepartmentId)
    .execute();

  expect((await enrolMembers([newEmail])).body.code).toBe('department_retired');
});

it('answers 503 while the directory is down', async () => {
  server.directory.isAvailable = false;

  expect((await enrolMembers([newEmail])).status).toBe(503);
});

it.each(['gme', 'ume', 'faculty'])('is forbidden to %s', async role => {
  const user = await server.createUser(role);

  expect((await enrolMembers([newEmail], {}, user)).status).toBe(403);
});
