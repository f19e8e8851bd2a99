import { describe, expect, it } from 'vitest';
import { setUpProcedureFixture } from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);

function putTarget(changes, user = fixture.coordinator) {
  return user.api.put(`/api/procedures/${fixture.procedureId}/target`, {
    target: 2,
    supervision: 'direct',
    version: 1,
    ...changes,
  });
}

function getImpact(target, user = fixture.coordinator) {
  return user.api.get(
    `/api/procedures/${fixture.procedureId}/target-impact?target=${target}`,
  );
}

describe('privileges', () => {
  it('include procedures not yet done, sorted without regard to case or accents', async () => {
    for (const name of ['Z-plasty', 'arterial line', 'Épidural']) {
      await fixture.insertProcedure({ name });
    }

    expect(await fixture.listPrivileges()).toMatchObject(
      ['arterial line', 'Chest tube', 'Épidural', 'Z-plasty'].map(
        procedureName => ({ procedureName, completed: 0 }),
      ),
    );
  });

  it('count only the trainee’s own confirmed logs', async () => {
    await fixture.insertLogs(1);
    await fixture.insertLogs(1, { status: 'pending' });
    await fixture.insertLogs(1, { status: 'rejected', rejectReason: 'No' });
    await fixture.insertLogs(1, {}, await server.createUser('gme'));

    expect(await fixture.listPrivileges()).toMatchObject([
      { completed: 1, status: 'in_progress' },
    ]);
  });

  it('credit the department of the log’s location', async () => {
    const locationId = server.program.locationIds['Surgical ICU'];
    await fixture.confirmLog(await fixture.createLog({ locationId }));

    expect(await fixture.listPrivileges()).toMatchObject([
      { departmentName: 'Critical Care', completed: 1, target: 2 },
      { departmentName: 'General Surgery', completed: 0, target: 2 },
    ]);
  });

  it('are achieved at the target, with the supervision level unchanged', async () => {
    await fixture.insertLogs(2);

    expect(await fixture.listPrivileges()).toMatchObject([
      { status: 'achieved', supervision: 'direct' },
    ]);
  });

  it.each([0, 3])(
    'are not achieved by 2 logs once the target is %i',
    async target => {
      await fixture.insertLogs(2);

      await putTarget({ target });

      expect(await fixture.listPrivileges()).toMatchObject([
        { target, status: 'in_progress' },
      ]);
    },
  );

  it('include a retired procedure only if it has confirmed logs', async () => {
    await fixture.insertProcedure({ name: 'Biopsy', retired: true });
    await fixture.insertLogs(1);
    await fixture.updateRow('procedures', fixture.procedureId, {
      retired: true,
    });

    expect(await fixture.listPrivileges()).toMatchObject([
      { procedureName: 'Chest tube' },
    ]);
  });
});

describe('a target', () => {
  it('sets the supervision level', async () => {
    await putTarget({ supervision: 'oversight' });

    expect(await fixture.listPrivileges()).toMatchObject([
      { supervision: 'oversight' },
    ]);
  });

  it.each([
    [0, { losingCount: 2, gainingCount: 0 }],
    [1, { losingCount: 0, gainingCount: 1 }],
    [2, { losingCount: 0, gainingCount: 0 }],
    [3, { losingCount: 1, gainingCount: 0 }],
  ])(
    'of %i has the impact %j, counting each trainee once',
    async (target, expected) => {
      await fixture.insertLogs(2);
      await fixture.insertLogs(2, { location: 'Surgical ICU' });
      await fixture.insertLogs(1, {}, await server.createUser('gme'));
      await fixture.insertLogs(3, {}, await server.createUser('gme'));

      expect((await getImpact(target)).body).toEqual(expected);
    },
  );

  it('has no impact on deactivated trainees', async () => {
    await fixture.insertLogs(2);
    await server.deactivateUser(fixture.resident);

    expect((await getImpact(3)).body.losingCount).toBe(0);
  });

  it.each([-1, 1.5, 10_000, ''])('of %j is refused', async target => {
    expect((await putTarget({ target })).status).toBe(400);
    expect((await getImpact(target)).status).toBe(400);
  });

  it('is changed by only one of two simultaneous coordinators', async () => {
    const colleague = await server.createUser('coordinator');

    const responses = await Promise.all([
      putTarget({ target: 3 }),
      putTarget({ target: 4 }, colleague),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is a 404 for another program’s coordinator', async () => {
    const program = await server.createProgram();
    const user = await server.createUser('coordinator', { program });

    expect((await putTarget({ target: 3 }, user)).status).toBe(404);
    expect((await getImpact(3, user)).status).toBe(404);
  });

  it('cannot be changed by a trainee', async () => {
    expect((await putTarget({ target: 1 }, fixture.resident)).status).toBe(403);
  });
});
