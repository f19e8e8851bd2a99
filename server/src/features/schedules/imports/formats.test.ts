import { stringify } from 'csv-stringify/sync';
import { DateTime, Duration } from 'luxon';
import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { CSV_HEADER, uploadSchedule } from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const HEADER = CSV_HEADER.split(',');
const ROWS = [
  ['Thanh Nguyễn', '2027-02-11', '07:00', '19:02', 'Main OR', '', ''],
  [
    'Connor O’Neill',
    '2027-02-12',
    '19:00',
    '07:00',
    'Trauma Bay',
    '',
    'Moonlighting',
  ],
  [
    'Thanh Nguyễn',
    '2027-02-13',
    '06:30',
    '10:00',
    'Main OR',
    '2027-02-14',
    'Clinical',
  ],
  [
    'Connor O’Neill',
    '2027-02-15',
    '12:00',
    '00:00',
    'Main OR',
    '',
    'At-home call',
  ],
];
const TABLE = [HEADER, ...ROWS];
const TITLED_TABLE = [['Block 8, General Surgery'], [], ...TABLE];

const server = setUpTestServer();
let coordinator;
let thanh;
let connor;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  thanh = await server.createUser('gme', { fullName: 'Thanh Nguyễn' });
  connor = await server.createUser('gme', { fullName: 'Connor O’Neill' });
});

function mapColumns(labels, convertCell) {
  const convertRow = cells =>
    cells.map((cell, index) =>
      cell && labels.includes(HEADER[index]) ? convertCell(cell) : cell,
    );
  return [HEADER, ...ROWS.map(convertRow)];
}

function formatColumns(labels, format) {
  return mapColumns(labels, cell =>
    DateTime.fromISO(cell, { zone: 'UTC', locale: 'en-US' }).toFormat(format),
  );
}

function buildTimeCells(format) {
  return mapColumns(['Start', 'End'], time => ({
    value: Duration.fromISOTime(time).as('days'),
    format,
  }));
}

function writeWorkbook(data) {
  return writeExcelFile(data).toBuffer();
}

async function expectReferenceShifts(content) {
  const { 'Main OR': mainOr, 'Trauma Bay': traumaBay } =
    server.program.locationIds;
  const { body } = await uploadSchedule(coordinator, content);

  expect(body).toMatchObject({ problems: [] });
  expect(
    body.shifts.map(shift => [
      shift.userId,
      shift.start,
      shift.end,
      shift.locationId,
      shift.type,
    ]),
  ).toEqual([
    [
      thanh.id,
      '2027-02-11T12:00:00.000Z',
      '2027-02-12T00:02:00.000Z',
      mainOr,
      'clinical',
    ],
    [
      connor.id,
      '2027-02-13T00:00:00.000Z',
      '2027-02-13T12:00:00.000Z',
      traumaBay,
      'moonlighting',
    ],
    [
      thanh.id,
      '2027-02-13T11:30:00.000Z',
      '2027-02-14T15:00:00.000Z',
      mainOr,
      'clinical',
    ],
    [
      connor.id,
      '2027-02-15T17:00:00.000Z',
      '2027-02-16T05:00:00.000Z',
      mainOr,
      'at_home_call',
    ],
  ]);
}

describe('a CSV file gives the same shifts', () => {
  it.each([
    { delimiter: ',' },
    { delimiter: ';' },
    { delimiter: '\t' },
    { delimiter: ', ', quoted: true },
    { bom: true, record_delimiter: '\r\n' },
  ])('when saved with %j', options =>
    expectReferenceShifts(stringify(TABLE, options)),
  );

  it.each([
    'M/d/yyyy',
    'MM/dd/yy',
    'M-d-yyyy',
    'dd/MM/yyyy',
    'd.M.yyyy',
    'yyyy/MM/dd',
    'yyyyMMdd',
    'MMM d, yyyy',
    "MMMM d'th', yyyy",
    'd MMMM yyyy',
    'dd-MMM-yy',
    'EEEE, MMMM d, yyyy',
    'M/d/yyyy H:mm',
    "yyyy-MM-dd'T'HH:mm:ss",
  ])('with dates as %s', format =>
    expectReferenceShifts(
      stringify(formatColumns(['Date', 'End date'], format)),
    ),
  );

  it.each(['H:mm', 'HHmm', 'Hmm', 'HH:mm:ss', 'h:mm a', 'hmma', 'h:mm:ss a'])(
    'with times as %s',
    format =>
      expectReferenceShifts(stringify(formatColumns(['Start', 'End'], format))),
  );

  it.each([
    ['title rows', TITLED_TABLE],
    ['empty rows', TABLE.flatMap(cells => [cells, [], ['', '', '']])],
    ['a title between shifts', TABLE.toSpliced(3, 0, ['Week 2'])],
    ['a repeated header', TABLE.toSpliced(3, 0, HEADER)],
    ['extra columns', TABLE.map(cells => ['Pager', ...cells, 'Notes'])],
    ['columns in another order', TABLE.map(cells => cells.toReversed())],
    ['upper case', TABLE.map(cells => cells.map(cell => cell.toUpperCase()))],
    [
      '"Last, First"',
      mapColumns(['Trainee'], name => name.split(' ').reverse().join(', ')),
    ],
    [
      'unaccented names',
      mapColumns(['Trainee'], name => name.replace('ễ', 'e').replace('’', "'")),
    ],
  ])('with %s', (_name, table) => expectReferenceShifts(stringify(table)));

  it('with email addresses', () => {
    const table = mapColumns(['Trainee'], name =>
      (name === thanh.fullName ? thanh : connor).email.toUpperCase(),
    );
    return expectReferenceShifts(stringify(table));
  });

  it('with semicolons between cells that contain commas', () => {
    const table = formatColumns(['Date', 'End date'], 'EEE, MMM d, yyyy');
    return expectReferenceShifts(stringify(table, { delimiter: ';' }));
  });
});

describe('a workbook gives the same shifts', () => {
  it.each([
    ['text cells', TABLE],
    ['title rows', TITLED_TABLE],
    [
      'date cells',
      mapColumns(['Date', 'End date'], date => ({
        value: new Date(date),
        format: 'dd/mm/yyyy',
      })),
    ],
    ['time cells', buildTimeCells('h:mm AM/PM')],
    ['time cells in military format', buildTimeCells('hhmm')],
    [
      'times as numbers',
      mapColumns(['Start', 'End'], time => Number(time.replace(':', ''))),
    ],
    [
      'a cover sheet',
      [
        { sheet: 'Notes', data: [['Read me']] },
        { sheet: 'Block 8', data: TABLE },
      ],
    ],
  ])('with %s', async (_name, data) =>
    expectReferenceShifts(await writeWorkbook(data)),
  );
});

it('keeps the extra day of an end cell computed as start + 27 h', async () => {
  const [start, end] = [6, 33].map(hours => ({
    value: hours / 24,
    format: 'h:mm',
  }));
  const content = await writeWorkbook([
    HEADER,
    [thanh.email, '2027-02-11', start, end, 'Main OR'],
  ]);

  const { body } = await uploadSchedule(coordinator, content);

  expect(body.shifts).toMatchObject([{ endTime: '09:00', endDayOffset: 1 }]);
});

describe.each(['xlsx', 'csv'])('the %s template', format => {
  async function previewTemplate() {
    const { bytes } = await coordinator.api.get(
      `/api/schedule-imports/template?format=${format}`,
    );
    return (await uploadSchedule(coordinator, bytes)).body;
  }

  it('imports without a problem or a violation', async () => {
    expect(await previewTemplate()).toMatchObject({
      counts: { new: 4 },
      problems: [],
      forecast: [],
    });
  });

  it('shows a shift over 24 hours', async () => {
    expect((await previewTemplate()).shifts).toContainEqual(
      expect.objectContaining({
        startTime: '06:00',
        endTime: '09:00',
        endDayOffset: 1,
      }),
    );
  });
});
