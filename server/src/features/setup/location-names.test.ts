import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { buildRow, previewRows } from '../../../test/schedules';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();

it('imports a location by its exact name after a similar name was submitted', async () => {
  const coordinator = await server.createUser('coordinator');
  const resident = await server.createUser('gme');
  await coordinator.api.post('/api/locations', {
    id: randomUUID(),
    name: 'Main O.R.',
    departmentId: resident.homeDepartmentId,
  });

  const { problems } = await previewRows(coordinator, [buildRow(resident, 1)]);

  expect(problems).toEqual([]);
});
