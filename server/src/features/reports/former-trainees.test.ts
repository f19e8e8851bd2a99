import { DAY_MS } from '@wardtally/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  postDeactivation,
  postReactivation,
  putMembership,
} from '../../../test/memberships';
import {
  downloadCsvRows,
  downloadPdfText,
  getOverviewRow,
  insertFullHistory,
  insertPastConference,
  insertShifts,
  sumColumn,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator, resident, faculty;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  faculty = await server.createUser('faculty');
});

async function advanceDays(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.signIn(coordinator);
}

it('does not count a conference held between deactivation and reactivation', async () => {
  await insertPastConference(server, -1, { attendee: resident });
  await insertPastConference(server, 3);
  const { body: membership } = await postDeactivation(coordinator, resident);
  await advanceDays(7);

  await postReactivation(coordinator, membership);

  expect(
    (await getOverviewRow(coordinator, resident)).attendance,
  ).toMatchObject({ conferenceCount: 1, presentCount: 1 });
});

it('keeps the absences of a trainee who is deactivated later', async () => {
  await insertShifts(server, resident, [-2]);
  await insertPastConference(server, -2);

  await postDeactivation(coordinator, resident);

  expect(
    await downloadCsvRows(coordinator, '/api/reports/attendance'),
  ).toMatchObject([{ Email: resident.email, Status: 'Not recorded' }]);
});

it('exports the procedure totals of a chosen graduate for a later period', async () => {
  await insertFullHistory(server, resident, faculty);
  await postDeactivation(coordinator, resident);
  await advanceDays(365);

  const rows = await downloadCsvRows(
    coordinator,
    `/api/reports/procedure-counts?traineeId=${resident.id}`,
  );

  expect(sumColumn(rows, 'Confirmed in total')).toBe(3);
});

it.each(['faculty', 'ume'])(
  'keeps the procedure counts of a resident whose role becomes %s',
  async role => {
    await insertFullHistory(server, resident, faculty);

    await putMembership(coordinator, resident, { role });

    const rows = await downloadCsvRows(
      coordinator,
      '/api/reports/procedure-counts',
    );
    expect(sumColumn(rows, 'Confirmed in period')).toBe(2);
  },
);

it('does not report missing hours for a student who became faculty', async () => {
  const student = await server.createUser('ume');
  await insertPastConference(server, -1, { attendee: student });

  await putMembership(coordinator, student, { role: 'faculty' });

  expect(
    await downloadPdfText(coordinator, `/api/trainees/${student.id}/packet`),
  ).not.toContain('compliance cannot be judged');
});
