import { measureHours } from '@wardtally/domain';
import {
  changeDate,
  changeEndDay,
  changeEndTime,
  changeStartTime,
  getWallTimes,
} from '../../src/services/hours/entryTimes';
import { buildFields } from '../support/hours';

it('distinguishes 4 h from 28 h by the end day', () => {
  const fields = buildFields(0, '07:00', '11:00');

  expect(measureHours(fields)).toBe(4);
  expect(measureHours(changeEndDay(fields, 1))).toBe(28);
});

it('keeps wall times when a night moves onto a clock change', () => {
  const night = changeEndDay(buildFields(0, '19:00', '07:00'), 1);

  const movedNight = changeDate(night, '2026-10-31');

  expect(getWallTimes(movedNight)).toEqual(getWallTimes(night));
  expect(measureHours(movedNight)).toBe(13);
});

it('keeps an untouched end in the repeated hour of a clock change', () => {
  const secondOneThirty = '2026-11-01T06:30:00.000Z';
  const fields = {
    ...buildFields(),
    date: '2026-10-31',
    start: '2026-10-31T23:00:00.000Z',
    end: secondOneThirty,
  };

  expect(changeStartTime(fields, '18:00').end).toBe(secondOneThirty);
  expect(changeEndTime(fields, '01:30').end).toBe(secondOneThirty);
  expect(changeEndDay(fields, 1).end).toBe(secondOneThirty);
});
