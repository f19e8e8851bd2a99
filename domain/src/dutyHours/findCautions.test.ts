import { describe, expect, it } from 'vitest';
import {
  addDays,
  assumeScheduleWorked,
  findCautions,
  findUpcomingViolations,
  findViolations,
  getHoursLeft,
  getWindowTotals,
  HOUR_MS,
  listDates,
  listWeeklyHours,
} from '..';
import cases from './dutyHourCases.json';

const FIRST_DATE = '2027-01-04';

function buildEntry(dayIndex, startHour, hours, status = 'approved') {
  const date = addDays(FIRST_DATE, dayIndex);
  const startMs = Date.parse(date) + startHour * HOUR_MS;
  return {
    id: `${dayIndex}-${startHour}`,
    date,
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + hours * HOUR_MS).toISOString(),
    type: 'clinical',
    status,
  };
}

function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

function listLeaveDates(firstDayIndex, lastDayIndex) {
  return listDates({
    from: addDays(FIRST_DATE, firstDayIndex),
    to: addDays(FIRST_DATE, lastDayIndex),
  });
}

function buildNinetyHourWeeks(weekCount) {
  return listIndexes(7 * weekCount)
    .filter(day => day % 7 !== 6)
    .map(day => buildEntry(day, 6, 15));
}

describe('full days off', () => {
  it('call every fourth night with never 24 hours off has none', () => {
    const entries = listIndexes(8).flatMap(cycle => [
      buildEntry(4 * cycle, 7, 25),
      buildEntry(4 * cycle + 2, 7, 8),
      buildEntry(4 * cycle + 3, 7, 8),
    ]);

    expect(findViolations(entries)).toEqual([]);
    expect(findCautions(entries)).toMatchObject([
      { rule: 'full_days_off', measured: 0, limit: 4 },
    ]);
  });

  it.each([
    ['A post-call date has no entry', ['full_days_off']],
    ['36 h off between runs of nights', []],
    ['25 days in a row fail', []],
  ])('the case "%s" has the cautions %j', (name, expectedRules) => {
    const { entries } = cases.find(candidate =>
      candidate.name.startsWith(name),
    );

    expect(findCautions(entries).map(({ rule }) => rule)).toEqual(
      expectedRules,
    );
  });
});

describe('shifts of 24 hours or more', () => {
  it.each([
    [20, [{ rule: 'rest_14_after_24', measured: 13, limit: 14 }]],
    [21, []],
  ])(
    'ending at 07:00 and followed by work at %i:00',
    (nextStartHour, expected) => {
      expect(
        findCautions([buildEntry(0, 7, 24), buildEntry(1, nextStartHour, 2)]),
      ).toMatchObject(expected);
    },
  );

  it.each([
    [9, []],
    [10, [{ rule: 'long_shift_count', measured: 10 }]],
  ])('%i times in a window', (shiftCount, expected) => {
    const entries = listIndexes(shiftCount).map(index =>
      buildEntry(3 * index, 7, 24),
    );

    expect(findCautions(entries)).toMatchObject(expected);
  });
});

describe('leave', () => {
  it('three 90-hour weeks and a week of leave average 90, not 67.5', () => {
    const entries = buildNinetyHourWeeks(3);

    expect(findViolations(entries)).toEqual([]);
    expect(findCautions(entries, listLeaveDates(21, 27))).toMatchObject([
      { rule: 'weekly_80_without_leave', measured: 90, limit: 80 },
    ]);
  });

  it('does not count as days off', () => {
    const entries = listIndexes(21).map(day => buildEntry(day, 8, 8));

    expect(findCautions(entries, listLeaveDates(21, 27))).toMatchObject([
      { rule: 'day_off_without_leave', measured: 0 },
    ]);
  });

  it('is not applied to a window that keeps fewer than 14 days', () => {
    const leaveDates = [...listLeaveDates(-40, -1), ...listLeaveDates(13, 60)];

    expect(findCautions(buildNinetyHourWeeks(2), leaveDates)).toEqual([]);
  });

  it('is ignored on a date that was worked', () => {
    expect(findCautions(buildNinetyHourWeeks(3), listLeaveDates(0, 5))).toEqual(
      [],
    );
  });
});

describe('outlook', () => {
  it('leaves 50 of 320 hours after three 90-hour weeks', () => {
    expect(
      getHoursLeft(getWindowTotals(buildNinetyHourWeeks(3), '2027-01-25')),
    ).toBe(50);
  });

  it('sums hours by week', () => {
    expect(listWeeklyHours(buildNinetyHourWeeks(1), '2027-01-14', 2)).toEqual([
      { from: '2027-01-01', to: '2027-01-07', hours: 60 },
      { from: '2027-01-08', to: '2027-01-14', hours: 30 },
    ]);
  });

  it('counts once the time in which logged hours overlap a scheduled shift', () => {
    const entries = [buildEntry(0, 7, 26), buildEntry(1, 7, 12, 'scheduled')];

    expect(findUpcomingViolations(entries, FIRST_DATE)).toMatchObject([
      { rule: 'continuous_24_4', measured: 36 },
    ]);
    expect(
      getWindowTotals(assumeScheduleWorked(entries), '2027-01-05')
        .meanWeeklyHours,
    ).toBe(9);
  });

  it('forecasts a short rest before a scheduled shift', () => {
    const entries = [buildEntry(0, 11, 12), buildEntry(1, 6, 12, 'scheduled')];

    expect(findUpcomingViolations(entries, FIRST_DATE)).toMatchObject([
      { rule: 'rest_8', measured: 7 },
    ]);
  });
});
