import { beforeEach, expect, it } from 'vitest';
import { insertProcedures } from '../../../../dev/database/procedureRecords';
import { downloadPdfText } from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator, resident, procedureId;

async function insertProcedure(program) {
  const ids = await insertProcedures(server.database, program, [
    { name: 'Chest tube', locations: ['Main OR'], target: 3 },
  ]);
  return ids['Chest tube'];
}

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  procedureId = await insertProcedure(server.program);
});

function putOverride(overrides = {}, user = coordinator) {
  return user.api.put(
    `/api/trainees/${resident.id}/supervision/${procedureId}`,
    {
      supervision: 'oversight',
      reason: 'Signed off',
      version: 0,
      ...overrides,
    },
  );
}

async function getPrivilege(trainee) {
  return (await trainee.api.get('/api/privileges')).body.items[0];
}

async function getSupervision(trainee) {
  return (await getPrivilege(trainee)).supervision;
}

it('changes the level of that trainee only', async () => {
  await putOverride();

  expect(await getSupervision(resident)).toBe('oversight');
  expect(await getSupervision(await server.createUser('gme'))).toBe('direct');
});

it('returns the trainee to the procedure’s level', async () => {
  await putOverride();
  await putOverride({ supervision: null, version: 1 });

  expect(await getSupervision(resident)).toBe('direct');
});

it('lists the reason with the trainee’s privilege', async () => {
  await putOverride();

  expect((await getPrivilege(resident)).supervisionReason).toBe('Signed off');
});

it('lists no reason after a return to the procedure’s level', async () => {
  await putOverride();
  await putOverride({ supervision: null, version: 1 });

  expect((await getPrivilege(resident)).supervisionReason).toBeNull();
});

it('prints the reason in the packet', async () => {
  await putOverride();

  expect(await downloadPdfText(resident, '/api/me/packet')).toContain(
    'Oversight Own level: Signed off',
  );
});

it('audits the level and the reason', async () => {
  await putOverride();

  expect(await server.listAuditEvents(procedureId)).toMatchObject([
    {
      actorId: coordinator.id,
      ownerId: resident.id,
      after: { supervision: 'oversight', reason: 'Signed off' },
    },
  ]);
});

it('requires a reason', async () => {
  expect((await putOverride({ reason: ' ' })).status).toBe(400);
});

it('accepts only one of two simultaneous changes', async () => {
  const colleague = await server.createUser('coordinator');

  const responses = await Promise.all([
    putOverride(),
    putOverride({}, colleague),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('is denied to the trainee', async () => {
  expect((await putOverride({}, resident)).status).toBe(403);
});

it('is a 404 for another program’s trainee', async () => {
  resident = await server.createUser('gme', {
    program: await server.createProgram(),
  });

  expect((await putOverride()).status).toBe(404);
});

it('is a 404 for another program’s procedure', async () => {
  procedureId = await insertProcedure(await server.createProgram());

  expect((await putOverride()).status).toBe(404);
});
