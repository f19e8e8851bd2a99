import { beforeEach, describe, expect, it } from 'vitest';
import { insertHourEntries } from '../../../../dev/database/records';
import { TODAY } from '../../../test/fake-clock';
import {
  insertScheduledShift,
  listEntries,
  postAction,
  postEntry,
} from '../../../test/hour-entries';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const DAY_SECONDS = 86_400;
let resident;

beforeEach(async () => {
  resident = await server.createUser('gme');
});

describe('a new entry', () => {
  it('is pending, manual and the sender’s, whatever the client claims', async () => {
    const otherUser = await server.createUser('gme');

    const { status, body } = await postEntry(resident, {
      status: 'approved',
      source: 'scheduled',
      userId: otherUser.id,
    });

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'pending',
      source: 'manual',
      userId: resident.id,
      version: 1,
    });
    expect(await listEntries(resident)).toEqual([body]);
  });

  it.each([
    [0, 422],
    [-1, 422],
    [28, 201],
  ])('of %d hours is answered with %i', async (hours, status) => {
    expect((await postEntry(resident, { hours })).status).toBe(status);
  });

  it('over 28 hours is rejected with advice to log the remainder', async () => {
    const { body } = await postEntry(resident, { hours: 28.25 });

    expect(body.message).toContain('Log the remainder as a second entry');
  });

  it('cannot use a location of another program', async () => {
    const { locationIds } = await server.createProgram();

    expect(
      (await postEntry(resident, { locationId: locationIds['Main OR'] }))
        .status,
    ).toBe(404);
  });

  it('cannot take the id of another user’s entry', async () => {
    const { body: entry } = await postEntry(await server.createUser('gme'));

    expect((await postEntry(resident, { id: entry.id })).status).toBe(404);
  });

  it.each(['ume', 'faculty', 'coordinator'])(
    'cannot be made by the role %s',
    async role => {
      expect((await postEntry(await server.createUser(role))).status).toBe(403);
    },
  );
});

describe('edit window', () => {
  it.each([
    [-14, 422],
    [-13, 201],
    [0, 201],
    [1, 422],
  ])('answers day offset %i with %i', async (dayOffset, status) => {
    expect((await postEntry(resident, { dayOffset })).status).toBe(status);
  });

  it.each([
    [60, 201],
    [61, 422],
  ])('answers a write queued for %i days with %i', async (dayCount, status) => {
    const headers = { 'Queued-Seconds': String(dayCount * DAY_SECONDS) };

    expect(
      (await postEntry(resident, { dayOffset: -dayCount }, headers)).status,
    ).toBe(status);
  });

  it('rejects a date that is not the local date of the start', async () => {
    expect((await postEntry(resident, { date: '2027-01-07' })).body.code).toBe(
      'date_mismatch',
    );
  });
});

describe('a server in Tokyo and a phone in Los Angeles at 23:30', () => {
  function postFromLosAngeles(date) {
    const fields = {
      date,
      start: `${date}T22:00:00-08:00`,
      end: `${date}T23:15:00-08:00`,
    };
    return postEntry(resident, fields, { 'Time-Zone': 'America/Los_Angeles' });
  }

  beforeEach(async () => {
    server.clock.setTime('2027-01-08T23:30:00-08:00');
    await server.signIn(resident);
  });

  it('store and list the entry on the phone’s date', async () => {
    expect(server.clock.now().getTimezoneOffset()).toBe(-540);
    await postFromLosAngeles('2027-01-08');

    expect(await listEntries(resident)).toMatchObject([
      { date: '2027-01-08', start: '2027-01-09T06:00:00.000Z' },
    ]);
  });

  it('use the phone’s date for both ends of the edit window', async () => {
    expect((await postFromLosAngeles('2026-12-26')).status).toBe(201);
    expect((await postFromLosAngeles('2027-01-09')).status).toBe(422);
  });
});

describe('overlap', () => {
  it('allows adjacent entries', async () => {
    await postEntry(resident, { time: '07:00', hours: 5 });

    expect(
      (await postEntry(resident, { time: '12:00', hours: 5 })).status,
    ).toBe(201);
  });

  it('accepts one of several simultaneous overlapping entries', async () => {
    await Promise.all([1, 2, 3, 4].map(() => postEntry(resident)));

    expect(await listEntries(resident)).toHaveLength(1);
  });

  it('detects an entry that started before the edit window', async () => {
    await insertScheduledShift(server, resident, -14, {
      startTime: '19:00',
      endTime: '09:00',
      status: 'approved',
    });

    expect((await postEntry(resident, { dayOffset: -13 })).body.code).toBe(
      'overlap',
    );
  });

  it('names the scheduled shift that blocks the entry', async () => {
    const shift = await insertScheduledShift(server, resident, 0);

    expect((await postEntry(resident)).body).toEqual({
      code: 'overlap',
      message: 'This overlaps your scheduled shift on Jan 8, 06:00–18:00.',
      conflictingId: shift.id,
    });
  });

  it('ignores a shift marked "did not work"', async () => {
    await postAction(
      resident,
      await insertScheduledShift(server, resident, 0),
      'did-not-work',
    );

    expect((await postEntry(resident)).status).toBe(201);
  });

  it('ignores tomorrow’s scheduled shift', async () => {
    await insertScheduledShift(server, resident, 1);

    expect(
      (await postEntry(resident, { time: '19:00', hours: 13 })).status,
    ).toBe(201);
  });

  it('ignores a scheduled shift that left the window while the write was queued', async () => {
    await insertScheduledShift(server, resident, -14);
    const headers = { 'Queued-Seconds': String(DAY_SECONDS) };

    expect(
      (await postEntry(resident, { dayOffset: -14 }, headers)).status,
    ).toBe(201);
  });

  it('is forbidden by the database itself', async () => {
    const entry = { date: TODAY, startTime: '07:00', endTime: '19:00' };

    await expect(
      insertHourEntries(server.database, resident, [entry, entry]),
    ).rejects.toMatchObject({
      constraint: 'hour_entries_no_overlap',
    });
  });
});
