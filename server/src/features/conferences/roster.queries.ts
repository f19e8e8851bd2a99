import {
  TRAINEE_ROLES,
  type AttendanceCorrection,
  type Conference,
  type ConferenceRosterEntry,
} from '@wardtally/domain';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import type { StoredCorrection } from './conferences.tables';

function indexByUserId<Row extends { userId: string }>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map(row => [row.userId, row]));
}

function listLastCorrections(
  database: Queryable,
  conferenceId: string,
): Promise<AttendanceCorrection[]> {
  return database
    .selectFrom('attendance_corrections')
    .distinctOn('userId')
    .select(['userId', 'action', 'reason'])
    .where('conferenceId', '=', conferenceId)
    .orderBy('userId')
    .orderBy('id', 'desc')
    .execute();
}

/** Lists the active trainees by name, and former ones who attended. */
export async function listRosterEntries(
  database: Queryable,
  conference: Conference,
): Promise<ConferenceRosterEntry[]> {
  const attendanceByUser = indexByUserId(
    await database
      .selectFrom('attendance')
      .selectAll()
      .where('conferenceId', '=', conference.id)
      .execute(),
  );
  const correctionsByUser = indexByUserId(
    await listLastCorrections(database, conference.id),
  );
  const trainees = await database
    .selectFrom('users')
    .select(['id as userId', 'fullName', 'role'])
    .where('programId', '=', conference.programId)
    .where(eb =>
      eb.or([
        eb('role', 'in', TRAINEE_ROLES).and('deactivatedAt', 'is', null),
        matchAnyId('id', [...attendanceByUser.keys()]),
      ]),
    )
    .orderBy('fullName')
    .orderBy('id')
    .execute();
  return trainees.map(trainee => ({
    ...trainee,
    attendance: attendanceByUser.get(trainee.userId) ?? null,
    lastCorrection: correctionsByUser.get(trainee.userId) ?? null,
  }));
}

export async function insertCorrection(
  database: Queryable,
  correction: StoredCorrection,
): Promise<void> {
  await database
    .insertInto('attendance_corrections')
    .values(correction)
    .execute();
}
