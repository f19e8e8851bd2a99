import { Injectable } from '@nestjs/common';
import {
  assertValidLeaveChange,
  getLeaveRange,
  type LeaveChange,
  type Page,
} from '@wardtally/domain';
import { Database } from '../../db/database';
import {
  getRequestDate,
  type RequestContext,
} from '../../http/request-context';
import { WriteService } from '../../http/write.service';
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

  async listLeaveDates(context: RequestContext): Promise<Page<string>> {
    const range = getLeaveRange(getRequestDate(context));
    return {
      items: await listLeaveDates(this.database, context.user.id, range),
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
