import type { Attendance, AttendanceRecord } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export function findAttendance(
  database: Queryable,
  conferenceId: string,
  userId: string,
): Promise<Attendance | undefined> {
  return database
    .selectFrom('attendance')
    .selectAll()
    .where('conferenceId', '=', conferenceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Newest first. Includes attendance at deleted conferences. */
export async function listAttendanceBefore(
  database: Queryable,
  userId: string,
  sortKey: [scannedAt: string, id: string] | undefined,
  limit: number,
): Promise<AttendanceRecord[]> {
  let query = database
    .selectFrom('attendance')
    .innerJoin('conferences', 'conferences.id', 'conferenceId')
    .selectAll('attendance')
    .select(['title', 'start', 'end', 'locationId'])
    .where('userId', '=', userId)
    .orderBy('scannedAt', 'desc')
    .orderBy('attendance.id', 'desc')
    .limit(limit);
  if (sortKey) {
    query = query.where(eb =>
      eb(eb.refTuple('scannedAt', 'attendance.id'), '<', eb.tuple(...sortKey)),
    );
  }
  const rows = await query.execute();
  return rows.map(({ title, start, end, locationId, ...attendance }) => ({
    ...attendance,
    conference: { title, start, end, locationId },
  }));
}

export async function insertAttendance(
  database: Queryable,
  attendance: Attendance,
): Promise<void> {
  await database.insertInto('attendance').values(attendance).execute();
}

export async function deleteAttendance(
  database: Queryable,
  id: string,
): Promise<void> {
  await database.deleteFrom('attendance').where('id', '=', id).execute();
}
