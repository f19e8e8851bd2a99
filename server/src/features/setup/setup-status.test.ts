import { SETUP_STEPS } from '@wardtally/domain';
import { expect, it } from 'vitest';
import { insertStarterEpas } from '../../../../dev/database/observations';
import { insertProcedures } from '../../../../dev/database/procedureRecords';
import { insertForm } from '../../../test/evaluations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

async function createNewProgramCoordinator() {
  const program = await server.createProgram({ departments: { Urology: [] } });
  return server.createUser('coordinator', { program });
}

async function listRemainingSteps({ api }) {
  return (await api.get('/api/setup-status')).body.remainingSteps;
}

it('lists every step for a new program', async () => {
  expect(await listRemainingSteps(await createNewProgramCoordinator())).toEqual(
    SETUP_STEPS,
  );
});

it('lists no step for a complete program', async () => {
  const { database, program } = server;
  await server.createUser('ume');
  await server.createUser('faculty');
  await insertProcedures(database, program, [
    { name: 'Chest tube', locations: ['Main OR'], target: 5 },
  ]);
  await insertForm(server, 'ume');
  await insertStarterEpas(database, program.id);

  expect(
    await listRemainingSteps(await server.createUser('coordinator')),
  ).toEqual([]);
});

it('keeps the required steps after the optional ones are skipped', async () => {
  const coordinator = await createNewProgramCoordinator();

  await coordinator.api.post('/api/setup-status/skip-optional', {});

  expect(await listRemainingSteps(coordinator)).toEqual([
    'locations',
    'trainees',
    'faculty',
  ]);
});

it('is forbidden to other roles', async () => {
  const { api } = await server.createUser('faculty');

  expect((await api.get('/api/setup-status')).status).toBe(403);
});
