import { beforeEach, describe, expect, it } from 'vitest';
import { putMembership } from '../../../test/memberships';
import {
  LOGS_PATH,
  setUpProcedureFixture,
} from '../../../test/procedure-fixture';
import { setUpTestServer } from '../../../test/test-server';
import { setUpWaitingWorkFixture } from '../../../test/waiting-work';

const server = setUpTestServer();
const fixture = setUpProcedureFixture(server);
const work = setUpWaitingWorkFixture(server);
let observer;
let log;

beforeEach(async () => {
  observer = fixture.observer;
  log = await fixture.createLog();
});

async function reloadLog() {
  return (await fixture.resident.api.get(`${LOGS_PATH}/${log.id}`)).body;
}

it('does not redirect from an active faculty member', async () => {
  expect((await work.postRedirection(observer, [log])).status).toBe(404);
});

it('reports the logs of an observer who is no longer faculty', async () => {
  await putMembership(work.coordinator, observer, { role: 'coordinator' });

  expect(await work.listFormerAssignees()).toEqual([
    { id: observer.id, fullName: observer.fullName, waitingCount: 1 },
  ]);
});

describe('after the observer is deactivated', () => {
  beforeEach(() => server.deactivateUser(observer));

  it('lists only pending logs, without their field values', async () => {
    await fixture.insertLogs(1, { status: 'confirmed' });

    expect(await work.listItems(observer)).toEqual([
      {
        id: log.id,
        kind: 'procedure_log',
        title: 'Chest tube',
        traineeId: log.userId,
        traineeName: log.traineeName,
        waitingSince: log.performedAt,
      },
    ]);
  });

  it('lets the new observer confirm', async () => {
    await work.postRedirection(observer, [log]);

    const { body } = await fixture.confirmLog(
      await reloadLog(),
      work.successor,
    );

    expect(body).toMatchObject({
      status: 'confirmed',
      observerName: 'Marcus Adeyemi',
      fields: log.fields,
    });
  });

  it('rejects an edit made before the redirection', async () => {
    await work.postRedirection(observer, [log]);

    expect((await fixture.putLog(log)).body.code).toBe('version_conflict');
  });

  it('redirects only the chosen items', async () => {
    const otherLog = await fixture.createLog();

    await work.postRedirection(observer, [log]);

    expect(await work.listItems(observer)).toMatchObject([{ id: otherLog.id }]);
  });

  it('sends the new observer one mail', async () => {
    await work.postRedirection(observer, [log, await fixture.createLog()]);

    expect(await server.receiveMail(work.successor)).toMatchObject([
      { subject: '2 items redirected to you' },
    ]);
  });

  it('lets one of two concurrent redirections succeed', async () => {
    const responses = await Promise.all(
      [work.coordinator, fixture.coordinator].map(user =>
        work.postRedirection(observer, [log], work.successor, user),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it('does not redirect a log to its author, who is now faculty', async () => {
    await putMembership(work.coordinator, fixture.resident, {
      role: 'faculty',
    });

    const { body } = await work.postRedirection(
      observer,
      [log],
      fixture.resident,
    );

    expect(body.code).toBe('own_work');
  });

  it('does not redirect to a deactivated faculty member', async () => {
    await server.deactivateUser(work.successor);

    expect((await work.postRedirection(observer, [log])).body.code).toBe(
      'faculty_deactivated',
    );
  });

  it('does not redirect to the coordinator', async () => {
    expect(
      (await work.postRedirection(observer, [log], work.coordinator)).status,
    ).toBe(404);
  });

  it('answers 404 across programs', async () => {
    const program = await server.createProgram();
    const coordinator = await server.createUser('coordinator', { program });
    const faculty = await server.createUser('faculty', { program });

    const responses = [
      await work.getItems(observer, coordinator),
      await work.postRedirection(observer, [log], faculty),
      await work.postRedirection(observer, [log], faculty, coordinator),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('is forbidden to faculty', async () => {
    expect((await work.getItems(observer, work.successor)).status).toBe(403);
  });
});
