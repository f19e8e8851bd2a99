// The expected values are worked out from the records in insertFullHistory.
import { beforeEach, expect, it } from 'vitest';
import {
  downloadCsvRows,
  downloadPdfText,
  downloadXlsxRows,
  getOverviewRow,
  insertFullHistory,
  sumColumn,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
let coordinator, resident, overview, review, packetText;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme');
  await insertFullHistory(server, resident, await server.createUser('faculty'));
  const path = `/api/trainees/${resident.id}`;
  overview = await getOverviewRow(coordinator, resident);
  review = (await coordinator.api.get(`${path}/review`)).body;
  packetText = await downloadPdfText(coordinator, `${path}/packet`);
});

async function expectColumnSum(kind, header, expected) {
  for (const downloadRows of [downloadXlsxRows, downloadCsvRows]) {
    const rows = await downloadRows(coordinator, `/api/reports/${kind}`);
    expect(sumColumn(rows, header)).toBeCloseTo(expected);
  }
}

it('agrees on the total of counted hours', async () => {
  expect(review.hours.totalHours).toBe(344);
  expect(packetText).toContain('344 h logged');
  await expectColumnSum('hours', 'Counted hours', 344);
});

it('agrees on the hours of each week', () => {
  expect(review.hours.weeks.slice(-5).map(week => week.hours)).toEqual([
    0, 86, 86, 86, 86,
  ]);
  expect(packetText).toContain('0 86 86 86 86');
});

it('agrees on the 28-day mean', () => {
  expect(overview.hours.meanWeeklyHours).toBe(86);
  expect(review.hours.meanWeeklyHours).toBe(86);
  expect(packetText).toContain(
    'work averaged 86 h a week, with no hours logged on 4 days',
  );
});

it('agrees on the violations', async () => {
  expect(overview.hours.violationCount).toBe(1);
  expect(review.violations).toMatchObject([
    { rule: 'weekly_80', measured: 86 },
  ]);
  expect(packetText).toContain('1 violation and 0 cautions');
  await expectColumnSum('violations', 'Measured', 86);
});

it('agrees on the targets achieved', () => {
  expect(overview.targets).toEqual({ achievedCount: 1, totalCount: 2 });
  expect(review.targets).toEqual({ achievedCount: 1, totalCount: 2 });
  expect(packetText).toContain('1 of 2 procedure targets achieved');
});

it('agrees on confirmed procedures, in the period and in total', async () => {
  expect(review.privileges[0]).toMatchObject({
    completedInRange: 2,
    completed: 3,
  });
  expect(packetText).toContain('Chest tube General Surgery 2 3 3 Achieved');
  await expectColumnSum('procedure-counts', 'Confirmed in period', 2);
  await expectColumnSum('procedure-counts', 'Confirmed in total', 3);
});

it('agrees on the evaluation ratings', async () => {
  expect(review.evaluationResults[0].questions[0].mean).toBe(3.5);
  expect(packetText).toContain('Overall Mean 3.5 of 5');
  await expectColumnSum('evaluations', 'Rating', 3 + 4);
});

it('agrees on the observation levels, without the disputed one', async () => {
  expect(review.activities[0].points).toMatchObject([
    { level: 2 },
    { level: 3 },
  ]);
  expect(packetText).toContain('(3 of 4) 2 observations');
  await expectColumnSum('observations', 'Counted level', 2 + 3);
});

it('agrees on attendance, with a late scan counted apart', async () => {
  expect(overview.attendance).toEqual({
    conferenceCount: 3,
    presentCount: 1,
    syncedLateCount: 1,
  });
  expect(packetText).toContain('Present at 1 of 3, and 1 synced late');
  await expectColumnSum('attendance', 'Present', 1);
  await expectColumnSum('attendance', 'Synced late', 1);
});

it('gives the trainee the same packet as the coordinator', async () => {
  expect(await downloadPdfText(resident, '/api/me/packet')).toBe(packetText);
});
