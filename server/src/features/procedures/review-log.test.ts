import { expect, it } from 'vitest';
import {
  LOGS_PATH,
  setUpProcedureFixture,
} from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);
const EDIT = { fields: { role: 'Assisted', attempts: 3 } };

it('counts 20 simultaneous confirms of one log once', async () => {
  const log = await fixture.createLog();

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => fixture.confirmLog(log)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(19).fill(409),
  ]);
  expect(await fixture.listPrivileges()).toMatchObject([{ completed: 1 }]);
});

it.each(['confirmLog', 'rejectLog'])(
  '%s is refused for a log edited since it was shown',
  async action => {
    const shownLog = await fixture.createLog();
    await fixture.putLog(shownLog, EDIT);

    expect(await fixture[action](shownLog)).toMatchObject({
      status: 409,
      body: { code: 'version_conflict' },
    });
  },
);

it('accepts only one of a simultaneous edit and confirm', async () => {
  for (let round = 0; round < 10; round += 1) {
    const log = await fixture.createLog();

    const responses = await Promise.all([
      fixture.putLog(log, EDIT),
      fixture.confirmLog(log),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
});

it.each([
  ['faculty', 404],
  ['coordinator', 403],
  ['gme', 403],
])('a %s user who is not the observer gets a %i', async (role, expected) => {
  const log = await fixture.createLog();
  const user = await server.createUser(role);

  expect((await fixture.confirmLog(log, user)).status).toBe(expected);
  expect((await fixture.rejectLog(log, 'No', user)).status).toBe(expected);
});

it('does not let the logger confirm', async () => {
  const log = await fixture.createLog();

  expect((await fixture.confirmLog(log, fixture.resident)).status).toBe(403);
});

it('does not let the logger confirm after joining the faculty', async () => {
  const log = await fixture.createLog();
  await fixture.updateRow('users', fixture.resident.id, { role: 'faculty' });

  expect((await fixture.confirmLog(log, fixture.resident)).status).toBe(404);
});

it('does not let a replaced observer confirm', async () => {
  const { id: observerId } = await server.createUser('faculty');
  const { body: log } = await fixture.putLog(await fixture.createLog(), {
    observerId,
  });

  expect((await fixture.confirmLog(log)).status).toBe(404);
});

it('requires a reason to reject', async () => {
  const log = await fixture.createLog();

  expect((await fixture.rejectLog(log, '  ')).status).toBe(400);
});

it('does not reject a confirmed log', async () => {
  const { body: log } = await fixture.confirmLog(await fixture.createLog());

  expect((await fixture.rejectLog(log)).body.message).toBe(
    'This log was already confirmed.',
  );
});

it('answers a batch log by log', async () => {
  const { id: observerId } = await server.createUser('faculty');
  const validLog = await fixture.createLog();
  const staleLog = await fixture.createLog();
  const foreignLog = await fixture.createLog({ observerId });
  await fixture.putLog(staleLog, EDIT);

  const { body } = await fixture.observer.api.post(`${LOGS_PATH}/confirm-all`, {
    logs: [staleLog, validLog, validLog, foreignLog],
  });

  expect(body.confirmed).toMatchObject([{ id: validLog.id }]);
  expect(body.failed.map(({ error }) => error.code)).toEqual([
    'version_conflict',
    'log_already_reviewed',
    'not_found',
  ]);
  expect(await fixture.listPrivileges()).toMatchObject([{ completed: 1 }]);
});

it('audits each step without field values or the reason', async () => {
  const { body: rejectedLog } = await fixture.rejectLog(
    await fixture.createLog(),
  );
  const { body: log } = await fixture.putLog(rejectedLog, EDIT);
  await fixture.confirmLog(log);

  const events = await server.listAuditEvents(log.id);

  expect(events.map(({ action }) => action)).toEqual(
    ['create', 'reject', 'resubmit', 'confirm'].map(
      verb => `procedure_log.${verb}`,
    ),
  );
  expect(JSON.stringify(events)).not.toMatch(/Assisted|attempts|Wrong side/);
});
