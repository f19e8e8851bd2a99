import { expect, it } from 'vitest';
import {
  LOGS_PATH,
  setUpProcedureFixture,
} from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);

async function getBody(suffix = '', user = fixture.resident) {
  return (await user.api.get(LOGS_PATH + suffix)).body;
}

it('lists logs newest first, to the trainee and the observer', async () => {
  const olderLog = await fixture.createLog({
    performedAt: '2027-01-02T09:00:00-05:00',
  });
  const newerLog = await fixture.createLog();

  expect((await getBody()).items).toEqual([newerLog, olderLog]);
  expect((await getBody('', fixture.observer)).items).toEqual([
    newerLog,
    olderLog,
  ]);
});

it.each(['gme', 'faculty'])('hides a log from other %s users', async role => {
  const log = await fixture.createLog();
  const user = await server.createUser(role);

  expect((await getBody('', user)).items).toEqual([]);
  expect((await getBody('/overview', user)).logs).toEqual([]);
  expect((await getBody(`/${log.id}`, user)).code).toBe('not_found');
});

it.each(['coordinator', 'ume'])('denies logs to a %s user', async role => {
  const user = await server.createUser(role);

  expect((await user.api.get(LOGS_PATH)).status).toBe(403);
});

it('pages through logs that share a time without loss or repeats', async () => {
  await fixture.insertLogs(70);

  const firstPage = await getBody();
  const lastPage = await getBody(`?cursor=${firstPage.nextCursor}`);

  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([70, 70]);
  expect(lastPage.nextCursor).toBeNull();
});

it('filters to the logs behind a privilege’s count', async () => {
  await fixture.insertLogs(2);
  await fixture.insertLogs(1, { status: 'pending' });
  await fixture.insertLogs(1, { location: 'Surgical ICU' });
  await fixture.insertLogs(1, {
    procedureId: await fixture.insertProcedure({ name: 'Biopsy' }),
  });
  const query = new URLSearchParams({
    status: 'confirmed',
    procedureId: fixture.procedureId,
    departmentId: fixture.resident.homeDepartmentId,
  });

  expect((await getBody(`?${query}`)).items).toHaveLength(2);
});

it('includes a rejected log in the overview however old it is', async () => {
  const { body: rejectedLog } = await fixture.rejectLog(
    await fixture.createLog({ performedAt: '2025-01-01T00:00:00Z' }),
  );
  await fixture.insertLogs(60);

  const overview = await getBody('/overview');

  expect(overview.logs).toContainEqual(rejectedLog);
  expect(overview.actionableCount).toBe(1);
});

it('counts an observer’s pending logs beyond the first page', async () => {
  await fixture.insertLogs(60, { status: 'pending' });
  await fixture.insertLogs(3);

  const overview = await getBody('/overview', fixture.observer);

  expect(overview.actionableCount).toBe(60);
  expect(overview.logs).toHaveLength(50);
});
