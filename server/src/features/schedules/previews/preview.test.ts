import { beforeEach, describe, expect, it } from 'vitest';
import { postEntry } from '../../../../test/hour-entries';
import {
  buildRow,
  correctPreview,
  listShifts,
  previewPattern,
  previewRows,
  publishRows,
} from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme', { fullName: 'Ann Lee' });
});

function previewShortRest() {
  return previewRows(coordinator, [
    buildRow(resident, 1, '11:00', '23:00'),
    buildRow(resident, 2, '05:00', '15:00'),
  ]);
}

it('publishes nothing', async () => {
  await previewShortRest();

  expect(await listShifts(coordinator)).toEqual([]);
});

it('tells unchanged, changed and new shifts apart', async () => {
  await publishRows(coordinator, [
    buildRow(resident, 1),
    buildRow(resident, 2),
  ]);

  const { shifts } = await previewRows(coordinator, [
    buildRow(resident, 1),
    buildRow(resident, 2, '20:00', '06:00'),
    buildRow(resident, 4),
  ]);

  expect(shifts).toMatchObject([
    { row: 2, change: 'unchanged' },
    {
      row: 3,
      change: 'changed',
      startTime: '20:00',
      previous: { startTime: '07:00' },
    },
    { row: 4, change: 'new' },
  ]);
});

it('adds a second shift to a day if the file lists both', async () => {
  await publishRows(coordinator, [buildRow(resident, 1)]);

  const { shifts } = await previewRows(coordinator, [
    buildRow(resident, 1, '05:00', '07:00'),
    buildRow(resident, 1),
  ]);

  expect(shifts).toMatchObject([{ change: 'new' }, { change: 'unchanged' }]);
});

describe('the forecast', () => {
  it('names the trainee, the rule and the shifts', async () => {
    const { forecast, shifts } = await previewShortRest();

    expect(forecast).toMatchObject([
      {
        traineeName: 'Ann Lee',
        rule: 'rest_8',
        measured: 6,
        entryIds: shifts.map(({ id }) => id),
      },
    ]);
  });

  it('counts hours that the trainee has logged', async () => {
    await postEntry(resident, { time: '07:00', hours: 24 });

    const { forecast } = await previewRows(coordinator, [
      buildRow(resident, 1),
    ]);

    expect(forecast).toMatchObject([{ rule: 'continuous_24_4', measured: 36 }]);
  });

  it('counts shifts of the previous block', async () => {
    const rows = Array.from({ length: 28 }, (_, day) =>
      buildRow(resident, day),
    );
    await publishRows(coordinator, rows.slice(0, 14));

    const { forecast } = await previewRows(coordinator, rows.slice(14));

    expect(forecast).toMatchObject([
      { rule: 'weekly_80', measured: 84 },
      { rule: 'day_off_1_in_7', measured: 0 },
    ]);
  });

  it('leaves out a violation that the shifts have no part in', async () => {
    await postEntry(resident, { dayOffset: -3, time: '11:00' });
    await postEntry(resident, { dayOffset: -2, time: '05:00' });

    expect(
      (await previewRows(coordinator, [buildRow(resident, 1)])).forecast,
    ).toEqual([]);
  });
});

describe('an overlap', () => {
  it('with another row leaves out the later shift', async () => {
    const preview = await previewRows(coordinator, [
      buildRow(resident, 1),
      buildRow(resident, 1, '18:00', '22:00'),
    ]);

    expect(preview).toMatchObject({
      shifts: [{ row: 2 }],
      problems: [
        { row: 3, message: 'This overlaps row 2, on Jan 9, 07:00–19:00.' },
      ],
    });
  });

  it('with a published night is a problem, not a change of that night', async () => {
    await publishRows(coordinator, [buildRow(resident, 1, '20:00', '08:00')]);

    const { problems } = await previewRows(coordinator, [
      buildRow(resident, 2),
    ]);

    expect(problems[0].message).toBe(
      'This overlaps the shift already scheduled on Jan 9, 20:00–08:00.',
    );
  });

  it('with logged hours is a problem', async () => {
    await postEntry(resident, { time: '10:00', hours: 1 });

    const { problems } = await previewRows(coordinator, [
      buildRow(resident, 0),
    ]);

    expect(problems[0].message).toContain('hours that the trainee logged');
  });

  it('is found with a shift whose own change is left out', async () => {
    await publishRows(coordinator, [
      buildRow(resident, 2),
      buildRow(resident, 3),
    ]);

    const preview = await previewRows(coordinator, [
      buildRow(resident, 1, '20:00', '08:00'),
      buildRow(resident, 2, '20:00', '08:00'),
    ]);

    expect(preview).toMatchObject({
      shifts: [],
      problems: [{ row: 2 }, { row: 3 }],
    });
  });
});

describe('a correction', () => {
  it('updates the forecast', async () => {
    const preview = await previewShortRest();
    const fields = { ...preview.shifts[1], startTime: '07:00' };

    const { body } = await correctPreview(coordinator, preview, {
      kind: 'edit_row',
      row: 3,
      fields,
    });

    expect(body).toMatchObject({ counts: { new: 2 }, forecast: [] });
  });

  it('can leave a row out', async () => {
    const { body } = await correctPreview(
      coordinator,
      await previewShortRest(),
      { kind: 'remove_row', row: 2 },
    );

    expect(body.shifts).toMatchObject([{ row: 3 }]);
  });
});

describe('a typed shift', () => {
  it('goes to each trainee on each chosen weekday', async () => {
    const colleague = await server.createUser('gme', { fullName: 'Bo Park' });

    const { body } = await previewPattern(coordinator, [resident, colleague], {
      repeat: { lastDate: '2027-01-13', weekdays: [3, 7] },
    });

    expect(
      body.shifts.map(({ date, traineeName }) => `${date} ${traineeName}`),
    ).toEqual([
      '2027-01-10 Ann Lee',
      '2027-01-10 Bo Park',
      '2027-01-13 Ann Lee',
      '2027-01-13 Bo Park',
    ]);
  });

  it('adds to a day instead of replacing its shift', async () => {
    await publishRows(coordinator, [buildRow(resident, 1, '19:00', '22:00')]);

    expect(
      (await previewPattern(coordinator, [resident])).body.shifts,
    ).toMatchObject([{ change: 'new' }]);
  });

  it.each([
    [
      { repeat: { lastDate: '2027-01-01', weekdays: [1] } },
      'before the first date',
    ],
    [{ repeat: { lastDate: '2030-01-01', weekdays: [1] } }, 'at most a year'],
    [
      { repeat: { lastDate: '2027-01-10', weekdays: [1] } },
      'None of the chosen weekdays',
    ],
    [{ repeat: { lastDate: '2027-13-45', weekdays: [1] } }, 'repeat.lastDate'],
    [{ endDayOffset: 1 }, 'at most 28 hours'],
    [{ startTime: '25:00' }, 'startTime'],
  ])('is refused with %j', async (overrides, expectedCause) => {
    expect(
      (await previewPattern(coordinator, [resident], overrides)).body.message,
    ).toContain(expectedCause);
  });
});
