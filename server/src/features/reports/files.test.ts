import { PROGRAM_REPORT_KINDS } from '@wardtally/domain';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertForm, SCALE_ID, TEXT_ID } from '../../../test/evaluations';
import {
  completeEvaluation,
  downloadCsvRows,
  downloadPdfText,
  downloadXlsxRows,
  insertExcessiveHours,
  insertFullHistory,
  insertShifts,
} from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';
import { replaceExplanation } from '../violations/explanations.queries';

const FULL_NAME = 'Nguyễn Łukasz';
const FORMULA = '=SUM(1,2) & <more>';

const server = setUpTestServer();
let coordinator, resident, faculty, packetPath;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme', { fullName: FULL_NAME });
  faculty = await server.createUser('faculty');
  packetPath = `/api/trainees/${resident.id}/packet`;
});

async function insertComment(text) {
  await completeEvaluation(await insertForm(server, 'gme'), faculty, resident, {
    [SCALE_ID]: 4,
    [TEXT_ID]: text,
  });
}

async function downloadEvaluationsXml() {
  const { bytes } = await coordinator.api.get('/api/reports/evaluations');
  return strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);
}

describe('a comment that starts with "="', () => {
  beforeEach(() => insertComment(FORMULA));

  it('is a string, not a formula, in xlsx', async () => {
    const rows = await downloadXlsxRows(
      coordinator,
      '/api/reports/evaluations',
    );

    expect(rows.at(-1).Answer).toBe(FORMULA);
    expect(await downloadEvaluationsXml()).toContain(
      't="inlineStr"><is><t>=SUM(1,2)',
    );
  });

  it('gets a leading apostrophe in CSV', async () => {
    const rows = await downloadCsvRows(coordinator, '/api/reports/evaluations');

    expect(rows.at(-1).Answer).toBe(`'${FORMULA}`);
  });
});

it('escapes a control character that XML forbids', async () => {
  await insertComment('First\u000bsecond 👍');

  expect(await downloadEvaluationsXml()).toContain('First_x000B_second 👍');
});

describe('a name with diacritics', () => {
  it('prints whole in the packet', async () => {
    expect(await downloadPdfText(coordinator, packetPath)).toContain(
      `Review packet ${FULL_NAME} Resident`,
    );
  });

  it.each([
    ['xlsx', downloadXlsxRows],
    ['CSV', downloadCsvRows],
  ])('stays whole in %s', async (_format, downloadRows) => {
    await insertShifts(server, resident, [-1]);

    expect(await downloadRows(coordinator, '/api/reports/hours')).toMatchObject(
      [{ Trainee: FULL_NAME }],
    );
  });

  it('is transliterated in the file name', async () => {
    const { headers } = await coordinator.api.get(
      `${packetPath}?from=2027-01-01`,
    );

    expect(headers['content-disposition']).toBe(
      'attachment; filename="review-packet-nguyen-lukasz-2027-01-01-to-2027-01-08.pdf"',
    );
  });
});

it('exports a night across a clock change in local time, as 13 hours', async () => {
  await insertShifts(server, resident, [0], {
    date: '2026-10-31',
    startTime: '19:00',
    endTime: '07:00',
  });

  expect(
    await downloadCsvRows(coordinator, '/api/reports/hours'),
  ).toMatchObject([
    {
      Start: '2026-10-31 19:00',
      End: '2026-11-01 07:00',
      'Counted hours': '13',
    },
  ]);
});

it('writes dates as date cells in xlsx', async () => {
  await insertShifts(server, resident, [-1]);

  expect(
    await downloadXlsxRows(coordinator, '/api/reports/hours'),
  ).toMatchObject([
    { Date: new Date('2027-01-07'), Start: new Date('2027-01-07T06:00Z') },
  ]);
});

it('includes the explanation of a violation', async () => {
  await insertExcessiveHours(server, resident);
  const [violation] = (await resident.api.get('/api/violations')).body.items;
  await replaceExplanation(server.database, {
    ...violation,
    text: 'Covered for a colleague',
  });

  expect(
    await downloadCsvRows(coordinator, '/api/reports/violations'),
  ).toMatchObject([{ Explanation: 'Covered for a colleague' }]);
  expect(await downloadPdfText(coordinator, packetPath)).toContain(
    'Covered for a colleague',
  );
});

describe('the date range', () => {
  it('includes its first and last day', async () => {
    await insertShifts(server, resident, [-4, -3, -2, -1]);

    const rows = await downloadCsvRows(
      coordinator,
      '/api/reports/hours?from=2027-01-05&to=2027-01-06',
    );

    expect(rows.map(row => row.Date)).toEqual(['2027-01-05', '2027-01-06']);
  });

  it('ends at midnight in the program’s zone', async () => {
    server.clock.setTime('2027-01-09T04:30:00Z');
    await Promise.all([server.signIn(faculty), server.signIn(coordinator)]);
    await insertComment('Completed at 23:30');

    const [row] = await downloadCsvRows(
      coordinator,
      '/api/reports/evaluations?to=2027-01-08',
    );

    expect(row.Completed).toBe('2027-01-08 23:30');
  });

  it.each([
    ['from=2027-01-02&to=2027-01-01', 422],
    ['from=2000-01-01', 422],
    ['from=yesterday', 400],
  ])('%s is refused with %i', async (query, expected) => {
    expect(
      (await coordinator.api.get(`/api/reports/hours?${query}`)).status,
    ).toBe(expected);
    expect((await coordinator.api.get(`${packetPath}?${query}`)).status).toBe(
      expected,
    );
  });
});

describe('the packet', () => {
  it('ends today if the range ends later', async () => {
    expect(
      await downloadPdfText(
        coordinator,
        `${packetPath}?from=2027-01-01&to=2027-06-30`,
      ),
    ).toContain('Jan 1, 2027 – Jan 8, 2027');
  });

  it('is refused for a range that starts after today', async () => {
    const { body } = await coordinator.api.get(
      `${packetPath}?from=2027-02-01&to=2027-06-30`,
    );

    expect(body.message).toBe('A review cannot start after today.');
  });

  it('does not present missing hours as compliance', async () => {
    expect(await downloadPdfText(coordinator, packetPath)).toContain(
      'compliance cannot be judged',
    );
  });

  it('of a student has no section on hours', async () => {
    const text = await downloadPdfText(
      await server.createUser('ume'),
      '/api/me/packet',
    );

    expect(text).toContain('Evaluation results');
    expect(text).not.toContain('hours');
  });
});

describe.each(PROGRAM_REPORT_KINDS)('a deactivated trainee in %s', kind => {
  beforeEach(async () => {
    await insertFullHistory(server, resident, faculty);
    await server.deactivateUser(resident);
  });

  it('stays in a range with their records', async () => {
    const [row] = await downloadCsvRows(coordinator, `/api/reports/${kind}`);

    expect(row.Trainee).toBe(FULL_NAME);
  });

  it('is absent from a range without them', async () => {
    expect(
      await downloadXlsxRows(coordinator, `/api/reports/${kind}?to=2025-01-01`),
    ).toEqual([]);
  });
});
