import { measureHours } from '@wardtally/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  CSV_HEADER,
  previewRows,
  publishRows,
  uploadSchedule,
} from '../../../../test/schedules';
import { setUpTestServer } from '../../../../test/test-server';

const server = setUpTestServer();
let coordinator;
let resident;

beforeEach(async () => {
  coordinator = await server.createUser('coordinator');
  resident = await server.createUser('gme', { fullName: 'Ann Lee' });
});

describe('an unreadable row', () => {
  it.each([
    ['Bo Park,2027-02-01,7a,7p,Main OR', 'Trainee “Bo Park” is not the name'],
    ['Test coordinator,2027-02-01,7a,7p,Main OR', 'not a resident or fellow'],
    ['Ann Lee,2027-02-30,7a,7p,Main OR', 'Date “2027-02-30” is not a date'],
    ['Ann Lee,Feb 1,7a,7p,Main OR', 'with a day, month and year'],
    ['Ann Lee,Feb 22-26,7a,7p,Main OR', 'with a day, month and year'],
    ['Ann Lee,2072-02-01,7a,7p,Main OR', 'Check the year'],
    ['Ann Lee,2027-02-01,7,7p,Main OR', 'Start “7” is not a clear time'],
    ['Ann Lee,2027-02-01,2400,7a,Main OR', 'Start “2400” is on the next day'],
    ['Ann Lee,2027-02-01,7a,,Main OR', 'nothing under End.'],
    ['Ann Lee', 'nothing under Date, Start, End, Location.'],
    ['Ann Lee,2027-02-01,7a,7p,Ward 9', 'Location “Ward 9” is not one'],
    ['Ann Lee,2027-02-01,7a,7p,Ward\0', 'is not one of your program’s'],
    ['Ann Lee,2027-02-01,7a,7p,Main OR,,Vacation', 'Type “Vacation” is not'],
    ['Ann Lee,2027-02-01,7a,7p,Main OR,2027-02-02', 'at most 28 hours'],
    ['Ann Lee,2027-02-01,7p,7a,Main OR,2027-02-01', 'must be after the start'],
    ['Ann Lee,2027-03-14,02:30,7a,Main OR', 'the clocks go forward'],
  ])('%j is reported with its cause', async (row, expectedCause) => {
    expect(await previewRows(coordinator, [row])).toMatchObject({
      shifts: [],
      problems: [{ row: 2, message: expect.stringContaining(expectedCause) }],
    });
  });

  it('is numbered as a spreadsheet shows it', async () => {
    const content = `"Block 8\nSurgery"\n\n${CSV_HEADER}\n\nAnn Lee,soon,7a,7p,Main OR`;

    const { body } = await uploadSchedule(coordinator, content);

    expect(body.problems).toMatchObject([{ row: 5 }]);
  });
});

describe('a name', () => {
  const previewName = name =>
    previewRows(coordinator, [`"${name}",2027-02-01,7a,7p,Main OR`]);

  it('is refused if it fits two people', async () => {
    await server.createUser('gme', { fullName: 'Ann Lee' });

    expect((await previewName('Lee, Ann')).problems[0].message).toContain(
      'fits 2 people',
    );
  });

  it('may leave out a middle name', async () => {
    const { id } = await server.createUser('gme', { fullName: 'Bo J. Park' });

    expect((await previewName('Park, Bo')).shifts).toMatchObject([
      { userId: id },
    ]);
  });

  it('prefers the person whose whole name it is', async () => {
    await server.createUser('gme', { fullName: 'Ann Marie Lee' });

    expect((await previewName('Ann Lee')).shifts).toMatchObject([
      { userId: resident.id },
    ]);
  });

  it('does not fit a person with another first name', async () => {
    await server.createUser('gme', { fullName: 'Mary Jo Park' });

    expect((await previewName('Jo Park')).shifts).toEqual([]);
  });

  it('never matches a trainee of another program', async () => {
    const { email } = await server.createUser('gme', {
      program: await server.createProgram(),
    });

    expect(await previewName(email)).toMatchObject({
      shifts: [],
      problems: [{ row: 2 }],
    });
  });
});

describe('a location in two departments', () => {
  async function previewLocation(name) {
    const program = await server.createProgram({
      departments: { Adult: ['ICU'], Pediatric: ['ICU'] },
    });
    const { email } = await server.createUser('gme', { program });
    return previewRows(await server.createUser('coordinator', { program }), [
      `${email},2027-02-01,7a,7p,${name}`,
    ]);
  }

  it('is refused without its department', async () => {
    expect((await previewLocation('ICU')).problems[0].message).toContain(
      'more than one location',
    );
  });

  it('is read with its department', async () => {
    expect((await previewLocation('ICU (Adult)')).shifts).toHaveLength(1);
  });
});

describe('the end of a shift', () => {
  it.each([
    ['07:00', '07:00', 24],
    ['16:00', '24:00', 8],
    ['00:00', '24:00', 24],
    ['06:00', '09:00+1', 27],
  ])('makes %s to %s last %i hours', async (start, end, expectedHours) => {
    const { shifts } = await previewRows(coordinator, [
      `Ann Lee,2027-02-01,${start},${end},Main OR`,
    ]);

    expect(measureHours(shifts[0])).toBe(expectedHours);
  });
});

describe('a clock change', () => {
  it.each([
    ['2027-03-13', 11],
    ['2027-11-06', 13],
  ])(
    'keeps the wall times of the night of %s, which lasts %i hours',
    async (date, expectedHours) => {
      const [shift] = await publishRows(coordinator, [
        `Ann Lee,${date},7p,7a,Main OR`,
      ]);

      expect(shift).toMatchObject({
        date,
        startTime: '19:00',
        endTime: '07:00',
      });
      expect(measureHours(shift)).toBe(expectedHours);
    },
  );

  it('reads a repeated time as its first occurrence', async () => {
    const { shifts } = await previewRows(coordinator, [
      'Ann Lee,2027-11-07,01:30,7a,Main OR',
    ]);

    expect(shifts[0].start).toBe('2027-11-07T05:30:00.000Z');
  });
});

it('reads times in the program’s zone, not the device’s', async () => {
  const content = `${CSV_HEADER}\nAnn Lee,2027-02-01,7a,7p,Main OR`;

  const { body } = await uploadSchedule(coordinator, content, '', {
    'time-zone': 'Asia/Tokyo',
  });

  expect(body.shifts[0].start).toBe('2027-02-01T12:00:00.000Z');
});
