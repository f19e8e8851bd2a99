import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  ApiError,
  createManualAttendance,
  createNotFoundError,
  TRAINEE_ROLES,
  type Attendance,
  type AttendanceCorrection,
  type Conference,
  type ConferenceRoster,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import { lockUsers } from '../../db/locks';
import type { RequestContext } from '../../http/request-context';
import { WriteService, type Write } from '../../http/write.service';
import { getMember } from '../members/members.queries';
import { addAttendance, removeAttendance } from './attendance-changes';
import { findAttendance } from './attendance.queries';
import { getConference } from './conferences.queries';
import { insertCorrection, listRosterEntries } from './roster.queries';

async function markPresent(
  write: Write,
  conference: Conference,
  userId: string,
  now: Date,
): Promise<Attendance> {
  const { transaction } = write;
  const trainee = await getMember(
    transaction,
    conference.programId,
    userId,
    TRAINEE_ROLES,
  );
  if (await findAttendance(transaction, conference.id, userId)) {
    throw new ApiError(
      409,
      'already_recorded',
      `${trainee.fullName} is already recorded as present.`,
    );
  }
  const attendance = createManualAttendance(
    { id: randomUUID(), userId },
    conference,
    now,
  );
  await addAttendance(write, attendance);
  return attendance;
}

async function markAbsent(
  write: Write,
  conference: Conference,
  userId: string,
): Promise<Attendance> {
  const attendance = await findAttendance(
    write.transaction,
    conference.id,
    userId,
  );
  if (!attendance) {
    throw createNotFoundError('attendance record');
  }
  await removeAttendance(write, attendance);
  return attendance;
}

@Injectable()
export class RosterService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async getRoster(
    programId: string,
    conferenceId: string,
  ): Promise<ConferenceRoster> {
    const conference = await getConference(
      this.database,
      programId,
      conferenceId,
    );
    return {
      conference,
      entries: await listRosterEntries(this.database, conference),
    };
  }

  /** Resolves to the record that was added or removed. */
  correctAttendance(
    context: RequestContext,
    conferenceId: string,
    correction: AttendanceCorrection,
  ): Promise<Attendance> {
    const { user, now } = context;
    return this.writes.runWrite(context, async write => {
      const { transaction } = write;
      const conference = await getConference(
        transaction,
        user.programId,
        conferenceId,
      );
      // Excludes a concurrent scan by the same trainee.
      await lockUsers(transaction, [correction.userId]);
      const attendance =
        correction.action === 'add'
          ? await markPresent(write, conference, correction.userId, now)
          : await markAbsent(write, conference, correction.userId);
      await insertCorrection(transaction, {
        ...correction,
        conferenceId,
        coordinatorId: user.id,
        createdAt: now.toISOString(),
      });
      return attendance;
    });
  }
}
