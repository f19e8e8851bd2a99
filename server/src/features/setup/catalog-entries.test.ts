import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpProcedureFixture } from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);

function postEntry(collection, overrides = {}, user = fixture.coordinator) {
  const { departmentIds, locationIds } = user.program;
  return user.api.post(`/api/${collection}`, {
    id: randomUUID(),
    name: 'Endoscopy',
    departmentId: departmentIds['Critical Care'],
    locationIds: [locationIds['Main OR']],
    ...overrides,
  });
}

function putEntry(collection, entry, changes, user = fixture.coordinator) {
  return user.api.put(`/api/${collection}/${entry.id}`, {
    ...entry,
    ...changes,
  });
}

async function getEntry(collection, name) {
  const { body } = await fixture.resident.api.get('/api/catalog');
  return body[collection].find(entry => entry.name === name);
}

async function updateEntry(collection, name, changes) {
  return putEntry(collection, await getEntry(collection, name), changes);
}

function retireEntry(collection, name) {
  return updateEntry(collection, name, { retired: true });
}

describe.each(['departments', 'locations', 'procedures'])('%s', collection => {
  let entry;

  beforeEach(async () => {
    entry = (await postEntry(collection)).body;
  });

  it('appear in the catalog as they were returned', async () => {
    expect(await getEntry(collection, 'Endoscopy')).toEqual(entry);
  });

  it('stay in the catalog when retired', async () => {
    await putEntry(collection, entry, { retired: true });

    expect(await getEntry(collection, 'Endoscopy')).toMatchObject({
      retired: true,
      version: 2,
    });
  });

  it('are audited', async () => {
    await putEntry(collection, entry, { name: 'ENDOSCOPY' });

    expect(await server.listAuditEvents(entry.id)).toMatchObject([
      { before: null, after: { name: 'Endoscopy' } },
      { before: { name: 'Endoscopy' }, after: { name: 'ENDOSCOPY' } },
    ]);
  });

  it('keep their version when nothing changes', async () => {
    expect((await putEntry(collection, entry, {})).body).toEqual(entry);
  });

  it('reject a stale version', async () => {
    await putEntry(collection, entry, { name: 'First' });

    const { body } = await putEntry(collection, entry, { name: 'Second' });

    expect(body.code).toBe('version_conflict');
  });

  it('reject a name that differs only in case and accents', async () => {
    const { body } = await postEntry(collection, { name: ' éndoscopy ' });

    expect(body).toMatchObject({
      code: 'duplicate_name',
      conflictingId: entry.id,
    });
  });

  it('answer 404 to the coordinator of another program', async () => {
    const program = await server.createProgram();
    const otherCoordinator = await server.createUser('coordinator', {
      program,
    });

    expect(
      (await putEntry(collection, entry, {}, otherCoordinator)).status,
    ).toBe(404);
    expect(
      (await postEntry(collection, { id: entry.id }, otherCoordinator)).status,
    ).toBe(404);
  });

  it('are forbidden to other roles', async () => {
    expect((await postEntry(collection, {}, fixture.observer)).status).toBe(
      403,
    );
  });
});

describe('a department', () => {
  it.each([
    ['General Surgery', 'department_has_members'],
    ['Critical Care', 'department_has_locations'],
  ])('such as %s is not retired: %s', async (name, expectedCode) => {
    expect((await retireEntry('departments', name)).body.code).toBe(
      expectedCode,
    );
  });

  it('must be restored before its location is', async () => {
    await retireEntry('locations', 'Surgical ICU');
    await retireEntry('departments', 'Critical Care');

    const { body } = await updateEntry('locations', 'Surgical ICU', {
      retired: false,
    });

    expect(body.code).toBe('department_retired');
  });
});

describe('a location', () => {
  it("answers 404 for another program's department", async () => {
    const { departmentIds } = await server.createProgram();

    const { status } = await postEntry('locations', {
      departmentId: departmentIds['Critical Care'],
    });

    expect(status).toBe(404);
  });

  it('leaves earned credit with its former department', async () => {
    await fixture.insertLogs(1);

    await updateEntry('locations', 'Main OR', {
      departmentId: server.program.departmentIds['Critical Care'],
    });

    expect(await fixture.listPrivileges()).toContainEqual(
      expect.objectContaining({
        departmentId: fixture.resident.homeDepartmentId,
        completed: 1,
      }),
    );
  });
});

describe('a procedure', () => {
  it('can be logged at an added location', async () => {
    const locationId = server.program.locationIds['Trauma Bay'];

    await updateEntry('procedures', 'Chest tube', {
      locationIds: [locationId, locationId],
    });

    expect((await fixture.postLog({ locationId })).status).toBe(201);
  });

  it('keeps its target when renamed', async () => {
    await updateEntry('procedures', 'Chest tube', { name: 'Thoracostomy' });

    expect((await getEntry('procedures', 'Thoracostomy')).target).toBe(2);
  });

  it('cannot gain a retired location', async () => {
    await retireEntry('locations', 'Main OR');

    expect((await postEntry('procedures')).body.code).toBe('location_retired');
  });

  it('can keep a retired location', async () => {
    await retireEntry('locations', 'Main OR');

    expect((await retireEntry('procedures', 'Chest tube')).status).toBe(200);
  });

  it("answers 404 for another program's location", async () => {
    const { locationIds } = await server.createProgram();

    const { status } = await postEntry('procedures', {
      locationIds: [locationIds['Main OR']],
    });

    expect(status).toBe(404);
  });
});
