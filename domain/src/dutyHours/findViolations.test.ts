import { describe, expect, it } from 'vitest';
import { addDays, findViolations, getWindowTotals } from '..';
// Worked examples with model-labelled expected results.
import cases from './dutyHourCases.json';

function buildEntry(id, start, end) {
  return {
    id,
    date: start.slice(0, 10),
    start: `${start}:00Z`,
    end: `${end}:00Z`,
    type: 'clinical',
    status: 'approved',
  };
}

function buildDailyEntries(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    return buildEntry(date, `${date}T08:00`, `${date}T16:00`);
  });
}

describe('findViolations', () => {
  it.each(cases)('$name', ({ entries, violations }) => {
    expect(findViolations(entries)).toEqual(violations);
  });

  it('does not depend on the order of entries', () => {
    for (const { entries, violations } of cases) {
      expect(findViolations([...entries].reverse())).toEqual(violations);
    }
  });

  it('rounds a rest of 7 h 53 min to 8 h before comparing', () => {
    const entries = [
      buildEntry('a', '2027-01-04T10:00', '2027-01-04T22:07'),
      buildEntry('b', '2027-01-05T06:00', '2027-01-05T18:00'),
    ];
    expect(findViolations(entries)).toEqual([]);
  });

  it('joins entries 7 minutes apart into one shift', () => {
    const entries = [
      buildEntry('a', '2027-01-04T07:00', '2027-01-05T07:00'),
      buildEntry('b', '2027-01-05T07:07', '2027-01-05T12:00'),
    ];
    expect(findViolations(entries)).toMatchObject([
      { rule: 'continuous_24_4', measured: 29 },
    ]);
  });

  it('keeps failing windows that share no entry separate', () => {
    const entries = [
      ...buildDailyEntries('2027-01-01', 25),
      ...buildDailyEntries('2027-01-30', 26),
    ];
    expect(findViolations(entries)).toMatchObject([
      { periodStart: '2027-01-01', periodEnd: '2027-01-25', measured: 3 },
      { periodStart: '2027-01-30', periodEnd: '2027-02-24', measured: 2 },
    ]);
  });
});

it('getWindowTotals counts only the 28 days up to the given date', () => {
  const entries = buildDailyEntries('2027-01-01', 10);
  expect(getWindowTotals(entries, '2027-01-30')).toEqual({
    meanWeeklyHours: 16,
    daysOff: 20,
  });
});
