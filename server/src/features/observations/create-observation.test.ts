import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertStarterEpas } from '../../../../dev/database/observations';
import { NOW } from '../../../test/fake-clock';
import {
  buildQueuedHeaders,
  setUpObservationFixture,
} from '../../../test/observations';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);

describe('on the device', () => {
  it('is completed under the typed name', async () => {
    const { status, body } = await fixture.postOnDevice();

    expect(status).toBe(201);
    expect(body).toMatchObject({
      traineeId: fixture.resident.id,
      supervisorName: 'H. Whitaker',
      mode: 'on_device',
      status: 'completed',
      level: 3,
      attested: true,
    });
    expect(await fixture.listObservations()).toEqual([body]);
  });

  it('accepts a supervisor who is not on the faculty list', async () => {
    const { body } = await fixture.postOnDevice({ supervisorId: undefined });

    expect(body).toMatchObject({ status: 'completed', supervisorId: null });
  });

  it.each([
    ['a two-letter name', { supervisorName: 'HW' }, 400],
    ['a two-letter name padded with spaces', { supervisorName: ' HW  ' }, 400],
    ['an unticked attestation', { attested: false }, 400],
    ['a missing attestation', { attested: undefined }, 400],
    ['a missing level', { level: undefined }, 400],
    ['level 0', { level: 0 }, 400],
    ['a level above the scale', { level: 5 }, 422],
    ['a NUL in the comment', { comment: 'a\0b' }, 400],
  ])('refuses %s', async (_name, overrides, expectedStatus) => {
    expect((await fixture.postOnDevice(overrides)).status).toBe(expectedStatus);
    expect(await fixture.listObservations()).toEqual([]);
  });

  it('keeps the rating out of the mail, the audit log and the server log', async () => {
    const { body } = await fixture.postOnDevice();

    const [mail] = await server.receiveMail(fixture.supervisor);
    const [event] = await server.listAuditEvents(body.id);
    expect(event.after).not.toHaveProperty('level');
    expect(JSON.stringify([mail.text, event, server.logLines])).not.toMatch(
      /Well organized|indirect supervision/,
    );
  });
});

describe('by request', () => {
  it('ignores a rating that the trainee sends along', async () => {
    const { body } = await fixture.postRequest({
      level: 4,
      status: 'completed',
    });

    expect(body).toMatchObject({
      status: 'requested',
      level: null,
      attested: false,
    });
  });

  it('mails the supervisor once, however often the request is repeated', async () => {
    const overrides = { id: randomUUID() };
    const headers = { 'idempotency-key': randomUUID() };

    await fixture.postRequest(overrides, headers);
    await fixture.postRequest(overrides, headers);
    await fixture.postRequest(overrides);

    expect(await server.receiveMail(fixture.supervisor)).toMatchObject([
      {
        subject: 'Observation request from Maya Okafor',
        recipients: [fixture.supervisor.email],
      },
    ]);
  });

  it('is accepted during a mail outage and mailed afterwards', async () => {
    server.mailbox.isAvailable = false;
    expect((await fixture.postRequest()).status).toBe(201);
    await expect
      .poll(() => server.logLines.join(''), { timeout: 20_000 })
      .toContain('mail job failed');

    server.mailbox.isAvailable = true;

    expect(await server.receiveMail(fixture.supervisor)).toHaveLength(1);
  });

  it('is dated when it was saved, and lasts 14 days from when it arrives', async () => {
    const { body } = await fixture.postRequest({}, buildQueuedHeaders(20));

    expect(body).toMatchObject({
      observedAt: '2026-12-19T17:00:00.000Z',
      receivedAt: NOW,
      expiresAt: '2027-01-22T17:00:00.000Z',
    });
  });

  it('needs a supervisor', async () => {
    expect(
      (await fixture.postRequest({ supervisorId: undefined })).status,
    ).toBe(400);
  });
});

it('accepts an observation queued before its supervisor was deactivated', async () => {
  await server.deactivateUser(fixture.supervisor);

  expect((await fixture.postOnDevice({}, buildQueuedHeaders(1))).status).toBe(
    201,
  );
});

it('answers 404 for an activity of another program', async () => {
  const program = await server.createProgram();
  const [epa] = await insertStarterEpas(server.database, program.id);

  expect((await fixture.postRequest({ epaId: epa.id })).status).toBe(404);
});

it('answers 404 for a supervisor of another program', async () => {
  const program = await server.createProgram();
  const { id } = await server.createUser('faculty', { program });

  expect((await fixture.postRequest({ supervisorId: id })).status).toBe(404);
});

it('answers 404 for a trainee as their own supervisor', async () => {
  const response = await fixture.postRequest({
    supervisorId: fixture.resident.id,
  });

  expect(response.status).toBe(404);
});

it.each(['ume', 'faculty', 'coordinator'])(
  'is forbidden to the role %s',
  async role => {
    const user = await server.createUser(role);

    expect((await user.api.post('/api/observations', {})).status).toBe(403);
  },
);
