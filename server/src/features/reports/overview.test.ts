import { addDays, DAY_MS } from '@wardtally/domain';
import { Pool } from 'pg';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { insertForm, postAssignment } from '../../../test/evaluations';
import { TODAY } from '../../../test/fake-clock';
import {
  getOverviewRow,
  insertExcessiveHours,
  insertPastConference,
  insertShifts,
  listOverview,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';
import { Database } from '../../db/database';
import { insertLeaveDays } from '../leave/leave.queries';
import { OverviewService } from './overview.service';

const server = setUpTestServer();
let coordinator, resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme', { fullName: 'Ana Abbott' });
});

async function getHours() {
  return (await getOverviewRow(coordinator, resident)).hours;
}

async function advanceDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.signIn(coordinator);
}

describe('the overview', () => {
  it('lists those who need attention first', async () => {
    await insertShifts(server, resident, [-1]);
    await server.createUser('gme', { fullName: 'Yara Young' });
    await insertExcessiveHours(
      server,
      await server.createUser('gme', { fullName: 'Zoe Zhang' }),
    );

    expect((await listOverview(coordinator)).map(row => row.fullName)).toEqual([
      'Zoe Zhang',
      'Yara Young',
      'Ana Abbott',
    ]);
  });

  it('omits deactivated trainees', async () => {
    await server.deactivateUser(resident);

    expect(await listOverview(coordinator)).toEqual([]);
  });

  it('counts the unapproved shifts of past days', async () => {
    await insertShifts(server, resident, [-3], { status: 'pending' });
    await insertShifts(server, resident, [-1, 0, 1], { status: 'scheduled' });

    expect((await getHours()).unapprovedCount).toBe(2);
  });

  it('does not take a scheduled shift for logged hours', async () => {
    await insertShifts(server, resident, [-90]);
    await insertShifts(server, resident, [-1], { status: 'scheduled' });

    expect((await getHours()).daysSinceLastLog).toBe(90);
  });

  it('counts a short rest after a 24-hour shift as a caution', async () => {
    await insertShifts(server, resident, [-3], { endTime: '06:00' });
    await insertShifts(server, resident, [-2], { startTime: '16:00' });

    expect(await getHours()).toMatchObject({
      cautionCount: 1,
      violationCount: 0,
    });
  });

  it('counts a caution that arose since the previous request', async () => {
    await insertShifts(server, resident, [-3], { endTime: '06:00' });
    await getHours();
    await insertShifts(server, resident, [-2], { startTime: '16:00' });

    expect((await getHours()).cautionCount).toBe(1);
  });

  it('does not count a conference from before the trainee joined', async () => {
    await insertPastConference(server, -5);
    await insertPastConference(server, -1);
    await server.database
      .updateTable('users')
      .set({ joinedAt: `${addDays(TODAY, -3)}T00:00:00Z` })
      .where('id', '=', resident.id)
      .execute();

    expect(
      (await getOverviewRow(coordinator, resident)).attendance,
    ).toMatchObject({ conferenceCount: 1 });
  });

  it('counts a deleted conference only for those who attended it', async () => {
    await insertPastConference(server, -2, {
      isDeleted: true,
      attendee: resident,
    });
    await insertPastConference(server, -1, { isDeleted: true });

    expect(
      (await getOverviewRow(coordinator, resident)).attendance,
    ).toMatchObject({ conferenceCount: 1, presentCount: 1 });
  });

  it.each([
    ['gme', 1],
    ['faculty', 0],
  ])('counts an overdue evaluation of %s as %i', async (audience, expected) => {
    const faculty = await server.createUser('faculty');
    const pair = audience === 'gme' ? [faculty, resident] : [resident, faculty];
    const response = await postAssignment(
      coordinator,
      await insertForm(server, audience),
      [pair],
      TODAY,
    );
    await advanceDays(1);

    expect(response.status).toBe(201);
    expect(
      (await getOverviewRow(coordinator, resident)).overdueEvaluationCount,
    ).toBe(expected);
  });

  it('runs as many queries for six trainees as for one', async () => {
    async function countQueries() {
      const transformResult = vi.fn(async ({ result }) => result);
      const database = new Database(server.app.get(Pool)).withPlugin({
        transformQuery: ({ node }) => node,
        transformResult,
      });
      const { timeZone } = server.program;
      await new OverviewService(database).listOverview({
        user: { ...coordinator, programTimeZone: timeZone },
        now: server.clock.now(),
        timeZone,
      });
      return transformResult.mock.calls.length;
    }
    const initialCount = await countQueries();
    for (let index = 0; index < 5; index += 1) {
      await insertExcessiveHours(server, await server.createUser('gme'));
    }

    expect(initialCount).toBeGreaterThan(0);
    expect(await countQueries()).toBe(initialCount);
  });
});

describe('being behind on hours', () => {
  it('applies to a resident who has logged nothing', async () => {
    expect(await getHours()).toMatchObject({
      daysSinceLastLog: null,
      isBehind: true,
    });
  });

  it.each([
    [6, false],
    [7, true],
  ])('after %i days without hours is %s', async (dayCount, expected) => {
    await insertShifts(server, resident, [-dayCount]);

    expect((await getHours()).isBehind).toBe(expected);
  });

  it('does not count days of leave', async () => {
    await insertShifts(server, resident, [-20]);
    await insertLeaveDays(server.database, resident.id, {
      from: addDays(TODAY, -18),
      to: TODAY,
    });

    expect((await getHours()).isBehind).toBe(false);
  });

  it.each([
    [6, false],
    [7, true],
    [14, false],
  ])(
    'with an unapproved shift %i days old is %s',
    async (dayCount, expected) => {
      await insertShifts(server, resident, [-1]);
      await insertShifts(server, resident, [-dayCount], {
        status: 'scheduled',
      });

      expect((await getHours()).isBehind).toBe(expected);
    },
  );
});

describe('the reminder', () => {
  async function sendReminders() {
    return (await coordinator.api.post('/api/trainees/hour-reminders')).body;
  }

  it('is mailed to a resident who is behind', async () => {
    await sendReminders();

    expect(await server.receiveMail(resident)).toMatchObject([
      { subject: 'Reminder: bring your hours up to date' },
    ]);
  });

  it('skips students, other programs and those who are up to date', async () => {
    await insertShifts(server, resident, [-1]);
    await server.createUser('ume');
    await server.createUser('gme', { program: await server.createProgram() });

    expect(await sendReminders()).toEqual({
      remindedCount: 0,
      skippedCount: 0,
    });
  });

  it('is not repeated within 24 hours', async () => {
    await sendReminders();

    expect(await sendReminders()).toEqual({
      remindedCount: 0,
      skippedCount: 1,
    });
    expect(await server.receiveMail(resident)).toHaveLength(1);
  });

  it('can be repeated after 24 hours', async () => {
    await sendReminders();
    await advanceDays(1);

    expect((await sendReminders()).remindedCount).toBe(1);
  });
});
