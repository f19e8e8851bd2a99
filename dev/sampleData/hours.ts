import { addDays, listDates } from '@wardtally/domain';
import { insertHourEntries, type EntrySpec } from '../database/records';
import type { SampleContext } from './context';

type ShiftTemplate = Omit<EntrySpec, 'date'>;
/** Seven days, starting with today's weekday. */
type WeeklyPattern = (ShiftTemplate | null)[];

const WARD = { startTime: '07:00', endTime: '19:00', location: 'Ward 4 East' };
const OPERATING = { startTime: '06:00', endTime: '18:00', location: 'Main OR' };
const CLINIC = {
  startTime: '08:00',
  endTime: '17:00',
  location: 'Surgery Clinic',
};
const LONG_DAY = {
  startTime: '05:30',
  endTime: '20:00',
  location: 'Surgical ICU',
};
const NIGHT = { startTime: '19:00', endTime: '07:00', location: 'Trauma Bay' };
const LATE = { startTime: '11:00', endTime: '23:00', location: 'Trauma Bay' };
const CALL = {
  startTime: '06:00',
  endTime: '09:00',
  endsNextDay: true,
  location: 'Surgical ICU',
};
const MEDICINE = {
  startTime: '07:00',
  endTime: '17:30',
  location: 'Ward 7 West',
};

const CALL_PATTERN = [WARD, OPERATING, CALL, null, null, OPERATING, WARD];
const DAY_PATTERN = [OPERATING, OPERATING, CLINIC, WARD, WARD, null, CLINIC];
const OVERWORK_PATTERN = [
  LONG_DAY,
  LONG_DAY,
  LONG_DAY,
  null,
  LONG_DAY,
  LONG_DAY,
  LONG_DAY,
];
const NIGHT_PATTERN = [NIGHT, NIGHT, NIGHT, null, null, NIGHT, NIGHT];
const MEDICINE_PATTERN = [
  MEDICINE,
  MEDICINE,
  MEDICINE,
  null,
  null,
  MEDICINE,
  MEDICINE,
];

const HISTORY_DAYS = 18 * 7;
const SCHEDULE_DAYS = 14;

/** Shifts are approved up to `lastApprovedOffset` and scheduled after it. */
function expandPattern(
  pattern: WeeklyPattern,
  today: string,
  lastApprovedOffset: number,
): EntrySpec[] {
  const dates = listDates({
    from: addDays(today, -HISTORY_DAYS),
    to: addDays(today, SCHEDULE_DAYS),
  });
  return dates.flatMap((date, index): EntrySpec[] => {
    const shift = pattern[index % pattern.length];
    const status =
      date <= addDays(today, lastApprovedOffset) ? 'approved' : 'scheduled';
    return shift ? [{ ...shift, date, source: 'scheduled', status }] : [];
  });
}

/** Adds a short rest and unapproved entries, and leaves today free to log. */
function buildResidentEntries(today: string): EntrySpec[] {
  const overrides: EntrySpec[] = [
    { ...OPERATING, date: addDays(today, -13), status: 'scheduled' },
    { ...LATE, date: addDays(today, -7), status: 'approved' },
    {
      ...OPERATING,
      startTime: '05:30',
      date: addDays(today, -6),
      status: 'pending',
    },
    { ...OPERATING, date: addDays(today, -2), status: 'pending' },
  ];
  const replacedDates = [today, ...overrides.map(entry => entry.date)];
  const regularEntries = expandPattern(CALL_PATTERN, today, -2).filter(
    entry => !replacedDates.includes(entry.date),
  );
  return [...regularEntries, ...overrides];
}

export async function insertSampleHours({
  database,
  users,
  today,
}: SampleContext): Promise<void> {
  await insertHourEntries(
    database,
    users.resident,
    buildResidentEntries(today),
  );
  await insertHourEntries(
    database,
    users.resident2,
    expandPattern(OVERWORK_PATTERN, today, -1),
  );
  await insertHourEntries(
    database,
    users.resident3,
    expandPattern(DAY_PATTERN, today, -1),
  );
  await insertHourEntries(
    database,
    users.resident4,
    expandPattern(NIGHT_PATTERN, today, -2),
  );
  await insertHourEntries(
    database,
    users.resident5,
    expandPattern(DAY_PATTERN, today, -10),
  );
  await insertHourEntries(
    database,
    users['other.resident'],
    expandPattern(MEDICINE_PATTERN, today, -1),
  );
}
