import { randomUUID } from 'node:crypto';
import {
  addDays,
  createScanAttendance,
  DAY_MS,
  getMinuteStamp,
  HOUR_MS,
  MINUTE_MS,
  type Attendance,
} from '@wardtally/domain';
import { buildWeeklyConferences } from '../../server/src/features/conferences/conference-series';
import { insertConferences } from '../../server/src/features/conferences/conferences.queries';
import type { StoredConference } from '../../server/src/features/conferences/conferences.tables';
import { toInstant } from '../../server/src/time-zones';
import type { ProgramRecord } from '../database/records';
import type { SampleContext } from './context';
import type { SampleLogin } from './people';

interface SeriesSpec {
  title: string;
  location: string;
  start: string;
  durationMs?: number;
  weekCount?: number;
}

// The printed logins have not scanned at the conferences that are under way.
const CURRENT_ATTENDEES: SampleLogin[] = [
  'resident2',
  'resident3',
  'resident4',
  'student2',
];
const PAST_ATTENDEES: SampleLogin[] = [
  ...CURRENT_ATTENDEES,
  'resident',
  'resident5',
  'student',
];

function buildSeries(
  program: ProgramRecord,
  { title, location, start, durationMs = HOUR_MS, weekCount = 1 }: SeriesSpec,
): StoredConference[] {
  const end = new Date(Date.parse(start) + durationMs).toISOString();
  const locationId = program.locationIds[location];
  return buildWeeklyConferences(
    { id: randomUUID(), title, start, end, locationId },
    weekCount,
    program,
  );
}

function listSeriesSpecs({ program, today, now }: SampleContext): SeriesSpec[] {
  const getStart = (dayOffset: number, time: string): string =>
    toInstant({ date: addDays(today, dayOffset), time }, program.timeZone);
  const previousHourMs = (Math.floor(now.getTime() / HOUR_MS) - 1) * HOUR_MS;
  return [
    {
      title: 'Grand Rounds',
      location: 'Surgery Clinic',
      start: new Date(previousHourMs).toISOString(),
      durationMs: 4 * HOUR_MS,
    },
    // The sample data is loaded once, so this one stays under way on later runs.
    {
      title: 'Skills Lab Orientation (drop-in)',
      location: 'Main OR',
      start: getStart(-1, '08:00'),
      durationMs: 365 * DAY_MS,
    },
    {
      title: 'Morbidity and Mortality',
      location: 'Ward 4 East',
      start: getStart(-58, '07:00'),
      weekCount: 16,
    },
    {
      title: 'Journal Club',
      location: 'Surgical ICU',
      start: getStart(-25, '12:00'),
      weekCount: 10,
    },
  ];
}

/** One trainee in five is absent, and one scan in seven is synced late. */
function buildAttendance(
  conference: StoredConference,
  { users, now }: SampleContext,
): Attendance[] {
  const logins =
    new Date(conference.end) < now ? PAST_ATTENDEES : CURRENT_ATTENDEES;
  return logins.flatMap((login, index) => {
    const sequence = conference.weekIndex + index;
    if (sequence % 5 === 4) {
      return [];
    }
    const scannedAt = new Date(
      Date.parse(conference.start) + (2 * index - 5) * MINUTE_MS,
    );
    const queuedMs = sequence % 7 === 2 ? 40 * MINUTE_MS : 0;
    return createScanAttendance(randomUUID(), {
      userId: users[login].id,
      conference,
      minuteStamp: getMinuteStamp(scannedAt),
      scannedAt,
      receivedAt: new Date(scannedAt.getTime() + queuedMs),
    });
  });
}

export async function insertSampleConferences(
  context: SampleContext,
): Promise<void> {
  const { database, program, otherProgram, now } = context;
  const specs = listSeriesSpecs(context);
  const conferences = specs.flatMap(spec => buildSeries(program, spec));
  await insertConferences(database, [
    ...conferences,
    ...buildSeries(otherProgram, {
      ...specs[0],
      title: 'Resident Report',
      location: 'Ward 7 West',
    }),
  ]);

  const attendance = conferences
    .filter(conference => new Date(conference.start) < now)
    .flatMap(conference => buildAttendance(conference, context));
  await database.insertInto('attendance').values(attendance).execute();
}
