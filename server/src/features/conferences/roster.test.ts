import { HOUR_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createConference,
  getInstant,
  listAttendance,
  listRosterEntries,
  scanCurrentCode,
} from '../../../test/conferences';
import { NOW } from '../../../test/fake-clock';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;
let conference;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme', { fullName: 'Maya Okafor' });
  conference = await createConference(coordinator);
});

function postCorrection(action, overrides = {}) {
  return coordinator.api.post(`/api/conferences/${conference.id}/corrections`, {
    userId: resident.id,
    action,
    reason: 'Seen in the room',
    ...overrides,
  });
}

it('lists the present and absent trainees of the program by name', async () => {
  await server.createUser('ume', { fullName: 'Elena Petrova' });
  await server.createUser('faculty');
  await server.createUser('gme', { program: await server.createProgram() });
  await scanCurrentCode(resident, coordinator, conference);

  expect(await listRosterEntries(coordinator, conference)).toMatchObject([
    { fullName: 'Elena Petrova', attendance: null },
    { fullName: 'Maya Okafor', attendance: { scannedAt: NOW } },
  ]);
});

it('lists a deactivated trainee only if they attended', async () => {
  const student = await server.createUser('ume');
  await scanCurrentCode(resident, coordinator, conference);
  await server.deactivateUser(resident);
  await server.deactivateUser(student);

  expect(await listRosterEntries(coordinator, conference)).toMatchObject([
    { userId: resident.id },
  ]);
});

it('marks a trainee present, with the reason', async () => {
  await postCorrection('add');

  expect(await listRosterEntries(coordinator, conference)).toMatchObject([
    {
      attendance: { source: 'manual' },
      lastCorrection: { action: 'add', reason: 'Seen in the room' },
    },
  ]);
});

it('removes a record and shows the latest reason', async () => {
  await postCorrection('add');

  await postCorrection('remove', { reason: 'Wrong person' });

  expect(await listAttendance(resident)).toEqual([]);
  expect(await listRosterEntries(coordinator, conference)).toMatchObject([
    {
      attendance: null,
      lastCorrection: { action: 'remove', reason: 'Wrong person' },
    },
  ]);
});

it('audits who removed a scan', async () => {
  const { body } = await scanCurrentCode(resident, coordinator, conference);

  await postCorrection('remove');

  expect(await server.listAuditEvents(body.attendance.id)).toMatchObject([
    { action: 'attendance.create', actorId: resident.id },
    {
      action: 'attendance.delete',
      actorId: coordinator.id,
      ownerId: resident.id,
      before: { scannedAt: NOW },
    },
  ]);
});

it('requires a reason', async () => {
  expect((await postCorrection('add', { reason: ' ' })).status).toBe(400);
});

it('does not replace a scan with a manual record', async () => {
  await scanCurrentCode(resident, coordinator, conference);

  expect((await postCorrection('add')).status).toBe(409);
});

it('rejects the removal of a record that does not exist', async () => {
  expect((await postCorrection('remove')).status).toBe(404);
});

it('rejects a trainee of another program', async () => {
  const { id } = await server.createUser('gme', {
    program: await server.createProgram(),
  });

  expect((await postCorrection('add', { userId: id })).status).toBe(404);
});

it('marks nobody present before scanning opens', async () => {
  conference = await createConference(coordinator, {
    start: getInstant(HOUR_MS),
    end: getInstant(2 * HOUR_MS),
  });

  expect((await postCorrection('add')).status).toBe(422);
});
