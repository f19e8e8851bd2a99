import { Injectable } from '@nestjs/common';
import {
  assertValidLeaveChange,
  getLeaveRange,
  type LeaveChange,
  type Page,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import { toLocalDateTime } from '../../time-zones';
import { getSavedDate } from '../hours/hour-rule-context';
import {
  deleteLeaveDays,
  insertLeaveDays,
  listLeaveDates,
} from './leave.queries';

@Injectable()
export class LeaveService {
  constructor(
    private readonly database: Database,
    private readonly writes: WriteService,
  ) {}

  async listLeaveDates({
    user,
    now,
    timeZone,
  }: RequestContext): Promise<Page<string>> {
    const range = getLeaveRange(toLocalDateTime(now, timeZone).date);
    return {
      items: await listLeaveDates(this.database, user.id, range),
      nextCursor: null,
    };
  }

  changeLeave(
    context: RequestContext,
    change: LeaveChange,
  ): Promise<LeaveChange> {
    const userId = context.user.id;
    return this.writes.runWrite(context, async write => {
      assertValidLeaveChange(change, getSavedDate(context));
      if (change.isLeave) {
        await insertLeaveDays(write.transaction, userId, change);
      } else {
        await deleteLeaveDays(write.transaction, userId, change);
      }
      write.recordChange({
        action: 'leave.change',
        recordId: userId,
        ownerId: userId,
        fields: ['from', 'to', 'isLeave'],
        after: change,
      });
      return change;
    });
  }
}
