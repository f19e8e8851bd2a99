// Inserts records directly, for the sample data and for tests.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  getDateBounds,
  type HourEntry,
  type Role,
} from '@wardtally/domain';
import type { Selectable } from 'kysely';
import type { Queryable } from '../../server/src/db/database';
import type { Tables } from '../../server/src/db/tables';
import { recomputeViolations } from '../../server/src/features/violations/recompute-violations';
import { toInstant } from '../../server/src/time-zones';

export interface ProgramSpec {
  name: string;
  timeZone: string;
  /** Location names by department name. The first is the home department. */
  departments: Record<string, string[]>;
}

export interface ProgramRecord {
  id: string;
  timeZone: string;
  departmentIds: Record<string, string>;
  locationIds: Record<string, string>;
}

export interface UserSpec {
  email: string;
  fullName: string;
  role: Role;
}

export interface UserRecord extends Selectable<Tables['users']> {
  program: ProgramRecord;
}

export interface EntrySpec extends Partial<
  Pick<HourEntry, 'type' | 'status' | 'source'>
> {
  date: string;
  /** HH:mm in the program's time zone. */
  startTime: string;
  endTime: string;
  /** Defaults to true when `endTime` is not after `startTime`. */
  endsNextDay?: boolean;
  location?: string;
}

export async function insertProgram(
  database: Queryable,
  { name, timeZone, departments }: ProgramSpec,
): Promise<ProgramRecord> {
  const programId = randomUUID();
  const departmentIds: Record<string, string> = {};
  const locationIds: Record<string, string> = {};
  await database
    .insertInto('programs')
    .values({ id: programId, name, timeZone })
    .execute();

  for (const [departmentName, locationNames] of Object.entries(departments)) {
    const departmentId = randomUUID();
    departmentIds[departmentName] = departmentId;
    await database
      .insertInto('departments')
      .values({ id: departmentId, programId, name: departmentName })
      .execute();
    for (const locationName of locationNames) {
      const id = randomUUID();
      locationIds[locationName] = id;
      await database
        .insertInto('locations')
        .values({ id, programId, departmentId, name: locationName })
        .execute();
    }
  }
  return { id: programId, timeZone, departmentIds, locationIds };
}

export async function insertUser(
  database: Queryable,
  program: ProgramRecord,
  { email, fullName, role }: UserSpec,
): Promise<UserRecord> {
  const user = await database
    .insertInto('users')
    .values({
      directoryId: email,
      email,
      fullName,
      role,
      programId: program.id,
      // Earlier than any sample or test record.
      joinedAt: '2020-07-01T00:00:00Z',
      homeDepartmentId: Object.values(program.departmentIds)[0],
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...user, program };
}

function buildEntry({ id, program }: UserRecord, spec: EntrySpec): HourEntry {
  const { date, startTime, endTime, status = 'approved' } = spec;
  const endsNextDay = spec.endsNextDay ?? endTime <= startTime;
  const endDate = endsNextDay ? addDays(date, 1) : date;
  const start = toInstant({ date, time: startTime }, program.timeZone);
  return {
    id: randomUUID(),
    userId: id,
    date,
    start,
    end: toInstant({ date: endDate, time: endTime }, program.timeZone),
    locationId: spec.location
      ? program.locationIds[spec.location]
      : Object.values(program.locationIds)[0],
    type: spec.type ?? 'clinical',
    source: spec.source ?? (status === 'scheduled' ? 'scheduled' : 'manual'),
    status,
    version: 1,
    updatedAt: start,
  };
}

export async function insertHourEntries(
  database: Queryable,
  user: UserRecord,
  specs: readonly EntrySpec[],
): Promise<HourEntry[]> {
  const entries = specs.map(spec => buildEntry(user, spec));
  await database.insertInto('hour_entries').values(entries).execute();
  const dates = entries.map(entry => entry.date);
  await recomputeViolations(database, user.id, getDateBounds(dates));
  return entries;
}
