import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConference,
  getCode,
  getInstant,
  listAttendance,
  listRosterEntries,
  postScan,
  scanCurrentCode,
} from '../../../test/conferences';
import { NOW } from '../../../test/fake-clock';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const RECORDED = {
  status: 201,
  body: { message: 'Attendance recorded for Grand Rounds' },
};
const DUPLICATE = { status: 200, body: { message: 'Already recorded' } };
const INVALID = { status: 422, body: { message: 'Not a conference code' } };
let coordinator;
let resident;
let conference;
let payload;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  conference = await createConference(coordinator);
  ({ payload } = await getCode(coordinator, conference));
});

function buildRejection(explanation) {
  const pattern = new RegExp(`^Not a conference code\\n.*${explanation}`);
  return { status: 422, body: { message: expect.stringMatching(pattern) } };
}

async function setClockOffset(offsetMs) {
  server.clock.setTime(getInstant(offsetMs));
  await server.signIn(coordinator);
  await server.signIn(resident);
}

async function sendQueuedScan(queuedMs) {
  await setClockOffset(queuedMs);
  return postScan(resident, payload, {
    'queued-seconds': String(queuedMs / SECOND_MS),
  });
}

it.each(['gme', 'ume'])('records the scan of a %s trainee', async role => {
  const trainee = await server.createUser(role);

  expect(await postScan(trainee, payload)).toMatchObject(RECORDED);
  expect(await listAttendance(trainee)).toMatchObject([
    {
      userId: trainee.id,
      conferenceId: conference.id,
      scannedAt: NOW,
      syncedLate: false,
      conference: { title: 'Grand Rounds' },
    },
  ]);
});

it.each(['faculty', 'coordinator'])('forbids a scan by %s', async role => {
  const user = await server.createUser(role);

  expect((await postScan(user, payload)).status).toBe(403);
});

describe('duplicates', () => {
  it('answers a second scan with "Already recorded"', async () => {
    await postScan(resident, payload);

    expect(await postScan(resident, payload)).toMatchObject(DUPLICATE);
  });

  it('checks for a duplicate before the time', async () => {
    await postScan(resident, payload);
    await setClockOffset(2 * HOUR_MS);

    expect(await postScan(resident, payload)).toMatchObject(DUPLICATE);
  });

  it('repeats the success for a retry with the same idempotency key', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    await postScan(resident, payload, headers);

    expect(await postScan(resident, payload, headers)).toMatchObject(RECORDED);
  });

  it('makes one record from concurrent scans by one trainee', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => postScan(resident, payload)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 200, 201,
    ]);
  });
});

describe('time bounds', () => {
  it.each([
    [
      '30 min 1 s before the start',
      -30 * MINUTE_MS - SECOND_MS,
      buildRejection('opens 30 minutes before'),
    ],
    ['30 min before the start', -30 * MINUTE_MS, RECORDED],
    ['at the end', HOUR_MS, RECORDED],
    ['1 s after the end', HOUR_MS + SECOND_MS, buildRejection('has ended')],
  ])('a current code scanned %s', async (_name, offsetMs, expected) => {
    await setClockOffset(offsetMs);

    expect(
      await scanCurrentCode(resident, coordinator, conference),
    ).toMatchObject(expected);
  });

  it.each([
    [-1, buildRejection('not valid yet')],
    [0, RECORDED],
    [120, RECORDED],
    [121, buildRejection('has expired')],
  ])('a stamp that is %i s old', async (ageSeconds, expected) => {
    await setClockOffset(ageSeconds * SECOND_MS);

    expect(await postScan(resident, payload)).toMatchObject(expected);
  });

  it('accepts a scan after an earlier one was too early', async () => {
    await setClockOffset(-HOUR_MS);
    const earlyResponse = await scanCurrentCode(
      resident,
      coordinator,
      conference,
    );
    await setClockOffset(0);

    expect(earlyResponse.status).toBe(422);
    expect(await postScan(resident, payload)).toMatchObject(RECORDED);
  });
});

describe('"Not a conference code"', () => {
  it.each([
    ['a forged HMAC', code => code.replace(/[0-9a-f]{64}$/, 'a'.repeat(64))],
    ['a truncated HMAC', code => code.slice(0, -2)],
    [
      'an altered stamp',
      code => code.replace(/:(\d+):/, (_, stamp) => `:${stamp - 1}:`),
    ],
    [
      'an unknown conference',
      code => code.replace(conference.id, randomUUID()),
    ],
    ['a malformed id', code => code.replace(conference.id, '-'.repeat(36))],
    ['a restaurant menu', () => 'https://example.org/menu?table=4'],
    ['binary data', () => '\0\ud800'],
    ['an empty payload', () => ''],
  ])('for %s', async (_name, alterPayload) => {
    expect(await postScan(resident, alterPayload(payload))).toMatchObject(
      INVALID,
    );
  });

  it('for the code of another program', async () => {
    const program = await server.createProgram();
    const otherResident = await server.createUser('gme', { program });

    expect(await postScan(otherResident, payload)).toMatchObject(INVALID);
  });

  it('for a deleted conference', async () => {
    await coordinator.api.delete(`/api/conferences/${conference.id}`);

    expect(await postScan(resident, payload)).toMatchObject(
      buildRejection('cancelled'),
    );
  });
});

describe('queued scans', () => {
  it('counts a scan made in time and sent an hour later, and marks it', async () => {
    expect(await sendQueuedScan(HOUR_MS)).toMatchObject(RECORDED);
    expect(await listRosterEntries(coordinator, conference)).toMatchObject([
      {
        attendance: {
          scannedAt: NOW,
          receivedAt: getInstant(HOUR_MS),
          syncedLate: true,
        },
      },
    ]);
  });

  it('does not mark a scan that arrives before its code expires', async () => {
    const { body } = await sendQueuedScan(120 * SECOND_MS);

    expect(body.attendance.syncedLate).toBe(false);
  });

  it('accepts a scan that waited 24 hours', async () => {
    expect(await sendQueuedScan(DAY_MS)).toMatchObject(RECORDED);
  });

  it('rejects a scan that waited longer than 24 hours', async () => {
    expect(await sendQueuedScan(DAY_MS + SECOND_MS)).toMatchObject(
      buildRejection('ask your coordinator'),
    );
  });

  it('counts a scan made before the conference was deleted', async () => {
    await setClockOffset(MINUTE_MS);
    await coordinator.api.delete(`/api/conferences/${conference.id}`);

    expect(await sendQueuedScan(HOUR_MS)).toMatchObject(RECORDED);
  });
});

it('makes 300 records when 300 trainees scan at once', async () => {
  const trainees = [];
  while (trainees.length < 300) {
    trainees.push(await server.createUser('gme'));
  }

  const responses = await Promise.all(
    trainees.map(trainee => postScan(trainee, payload)),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(300);
  expect((await getCode(coordinator, conference)).attendeeCount).toBe(300);
}, 120_000);

describe('attendance history', () => {
  it('lists nothing of another trainee', async () => {
    await postScan(resident, payload);

    expect(await listAttendance(await server.createUser('gme'))).toEqual([]);
  });

  it('keeps the attendance of a deleted conference', async () => {
    await postScan(resident, payload);

    await coordinator.api.delete(`/api/conferences/${conference.id}`);

    expect(await listAttendance(resident)).toMatchObject([
      { conference: { title: 'Grand Rounds' } },
    ]);
  });

  it('pages newest first without gaps or repeats', async () => {
    const titles = Array.from({ length: 21 }, (_, index) => `Session ${index}`);
    for (const title of titles) {
      server.clock.advanceBy(SECOND_MS);
      await scanCurrentCode(
        resident,
        coordinator,
        await createConference(coordinator, { title }),
      );
    }

    const { body: firstPage } = await resident.api.get('/api/attendance');
    const { body: secondPage } = await resident.api.get(
      `/api/attendance?cursor=${firstPage.nextCursor}`,
    );

    expect(
      [...firstPage.items, ...secondPage.items].map(
        record => record.conference.title,
      ),
    ).toEqual(titles.toReversed());
  });
});
