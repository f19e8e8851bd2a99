import { MAX_SCHEDULE_FILE_BYTES, MAX_SCHEDULE_ROWS } from '@wardtally/domain';
import { strToU8, zipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { CSV_HEADER, uploadSchedule } from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();
let coordinator;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  await server.createUser('gme', { fullName: 'Ann Lee' });
});

function buildTable(dates) {
  return [
    CSV_HEADER.split(','),
    ...dates.map(date => ['Ann Lee', date, '7a', '7p', 'Main OR']),
  ];
}

function buildCsv(dates) {
  return buildTable(dates).join('\n');
}

async function listImportedDates(dates, query?) {
  const { body } = await uploadSchedule(coordinator, buildCsv(dates), query);
  return body.shifts.map(shift => shift.date);
}

async function expectRefusal(content, status, expectedCause) {
  expect(await uploadSchedule(coordinator, content)).toMatchObject({
    status,
    body: { message: expect.stringContaining(expectedCause) },
  });
}

describe('the order of day and month', () => {
  it('is asked for where both fit', async () => {
    const { body } = await uploadSchedule(
      coordinator,
      buildCsv(['02/02/2027', '02/03/2027']),
    );

    expect(body).toEqual({
      code: 'ambiguous_date_order',
      message: expect.stringContaining(
        '“02/03/2027” in row 3 mean Feb 3 (month first) or Mar 2 (day first)',
      ),
    });
  });

  it.each([
    ['month_first', '2027-02-03'],
    ['day_first', '2027-03-02'],
  ])('follows the answer %s', async (dateOrder, expectedDate) => {
    expect(
      await listImportedDates(['02/03/2027'], `?dateOrder=${dateOrder}`),
    ).toEqual([expectedDate]);
  });

  it('is day-first if a later row shows it, whatever was answered', async () => {
    expect(
      await listImportedDates(
        ['02/03/2027', '13/03/2027'],
        '?dateOrder=month_first',
      ),
    ).toEqual(['2027-03-02', '2027-03-13']);
  });

  it('cannot differ between rows', () =>
    expectRefusal(
      buildCsv(['13/03/2027', '03/14/2027']),
      422,
      'in row 2 has the day first, but “03/14/2027” in row 3',
    ));

  it('is not trusted in date cells that a spreadsheet may have swapped', async () => {
    const swappedCell = { value: new Date('2027-12-03'), format: 'mm/dd/yyyy' };
    const content = await writeExcelFile(
      buildTable([swappedCell, '13/03/2027']),
    ).toBuffer();

    await expectRefusal(content, 422, 'may have swapped day and month');
  });
});

describe('a file that is no schedule', () => {
  it.each([
    ['', 'This file is empty'],
    [CSV_HEADER, 'no shifts below its headings'],
    ['Block 8\nTrainee,Date,Start,Site', 'row 2 lack End, Location'],
    [`${CSV_HEADER},DATE\nAnn Lee`, 'more than one “Date” column'],
    [
      `${CSV_HEADER}\n"Lee, Ann,2027-02-01\nAnn Lee`,
      'Row 2 has a stray quotation',
    ],
    ['%PDF-1.7\n\0\x01', 'No row has the headings'],
    ['PK\x03\x04truncated', 'damaged or is not an xlsx workbook'],
  ])('%j is refused with its cause', (content, expectedCause) =>
    expectRefusal(content, 422, expectedCause),
  );

  it('is refused if two sheets hold shifts', async () => {
    const data = buildTable(['2027-02-01']);
    const content = await writeExcelFile([
      { sheet: 'Old', data },
      { sheet: 'New', data },
    ]).toBuffer();

    await expectRefusal(content, 422, '“Old” and “New” both hold a schedule');
  });
});

describe('limits', () => {
  function zipSheet(xml) {
    return zipSync({ 'xl/worksheets/sheet1.xml': strToU8(xml) }, { level: 1 });
  }

  it('refuses a file over 5 MB', () =>
    expectRefusal(
      'x'.repeat(MAX_SCHEDULE_FILE_BYTES + 1),
      413,
      'larger than 5 MB',
    ));

  it('refuses more than 20,000 rows', () =>
    expectRefusal(
      buildCsv(Array(MAX_SCHEDULE_ROWS + 1).fill('2027-02-01')),
      413,
      'more than 20,000 rows',
    ));

  it('accepts exactly 20,000 rows', async () => {
    const content = buildCsv(Array(MAX_SCHEDULE_ROWS).fill('2027-02-01'));

    expect((await uploadSchedule(coordinator, content)).status).toBe(201);
  });

  it('refuses a workbook that unpacks to 50 MB', () =>
    expectRefusal(
      zipSheet(' '.repeat(50_000_000)),
      413,
      'unpacks to far more',
    ));

  it('refuses a workbook with a value in its very last cell', () =>
    expectRefusal(
      zipSheet(
        '<sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
      ),
      413,
      'unpacks to far more',
    ));
});

it.each([
  ['application/json', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b--'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
  ],
])('answers 400 to %s with the body %j', async (contentType, body) => {
  const { status } = await coordinator.api.post('/api/schedule-imports', body, {
    'content-type': contentType,
  });

  expect(status).toBe(400);
});
