import { Injectable } from '@nestjs/common';
import {
  assertShiftChangeable,
  dateSchema,
  idSchema,
  instantSchema,
  type Page,
  type RecordVersion,
  type ScheduleShift,
  type ScheduleShiftQuery,
} from '@wardtally/domain';
import { z } from 'zod';
import { Database } from '../../../db/database';
import { lockUsers } from '../../../db/locks';
import { buildPage, decodeCursor } from '../../../http/pagination';
import type { RequestContext } from '../../../http/request-context';
import { WriteService } from '../../../http/write.service';
import { getMember } from '../../members/members.queries';
import { ShiftTimeConverter } from '../shift-time-converter';
import { saveShiftChanges } from './shift-changes';
import { getShift, listShiftsAfter, type NamedEntry } from './shifts.queries';

// Holds the week of a program of 60 residents.
const PAGE_SIZE = 500;
const sortKeySchema = z.tuple([dateSchema, instantSchema, idSchema]);

function toScheduleShift(
  entry: NamedEntry,
  converter: ShiftTimeConverter,
): ScheduleShift {
  const { id, userId, traineeName, status, version } = entry;
  return {
    id,
    userId,
    traineeName,
    status,
    version,
    ...converter.toZonedShift(entry),
  };
}

@Injectable()
export class ScheduleShiftsService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listShifts(
    { user, now }: RequestContext,
    { from, to, userId, cursor }: ScheduleShiftQuery,
  ): Promise<Page<ScheduleShift>> {
    if (userId) {
      await getMember(this.database, user.programId, userId, ['gme']);
    }
    const converter = new ShiftTimeConverter(user.programTimeZone);
    const entries = await listShiftsAfter(this.database, user.programId, {
      from: from ?? converter.toLocal(now.toISOString()).date,
      to,
      userId,
      sortKey: decodeCursor(cursor, sortKeySchema),
      limit: PAGE_SIZE + 1,
    });
    return buildPage(
      entries.map(entry => toScheduleShift(entry, converter)),
      PAGE_SIZE,
      shift => [shift.date, shift.start, shift.id],
    );
  }

  withdrawShift(
    context: RequestContext,
    { id, version }: RecordVersion,
  ): Promise<ScheduleShift> {
    const { programId, programTimeZone } = context.user;
    return this.writes.runWrite(context, async write => {
      const { userId } = await getShift(write.transaction, programId, id);
      await lockUsers(write.transaction, [userId]);
      // Read again, because the trainee may have changed it before the lock.
      const before = await getShift(write.transaction, programId, id);
      assertShiftChangeable(before, version);
      await saveShiftChanges(write, context, [{ verb: 'withdraw', before }]);
      return toScheduleShift(before, new ShiftTimeConverter(programTimeZone));
    });
  }
}
