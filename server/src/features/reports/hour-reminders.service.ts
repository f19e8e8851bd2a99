import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  EDITABLE_PAST_DAYS,
  type HourReminderResult,
} from '@wardtally/domain';
import { lockUsers } from '../../db/locks';
import type { RequestContext } from '../../http/request-context';
import { WriteService } from '../../http/write.service';
import type { UserMail } from '../../mail/mail-queue';
import { OverviewService } from './overview.service';
import {
  HOUR_REMINDER_ACTION,
  listUserIdsRemindedAfter,
} from './queries/overview.queries';

function buildReminderMail(userId: string, senderName: string): UserMail {
  return {
    userId,
    subject: 'Reminder: bring your hours up to date',
    text: [
      `${senderName} asks you to bring your hours up to date.`,
      `Open Wardtally and go to Hours, then log and approve your shifts as you worked them. You can change today and the previous ${EDITABLE_PAST_DAYS} days.`,
      'If you were away, mark those days as leave under Looking ahead.',
    ].join('\n\n'),
  };
}

@Injectable()
export class HourRemindersService {
  constructor(
    private readonly overview: OverviewService,
    private readonly writes: WriteService,
  ) {}

  /** Mails each trainee who is behind on hours, at most once in 24 hours. */
  async sendReminders(context: RequestContext): Promise<HourReminderResult> {
    const { items } = await this.overview.listOverview(context);
    const behindIds = items
      .filter(({ hours }) => hours?.isBehind)
      .map(({ id }) => id);

    return this.writes.runWrite(context, async write => {
      await lockUsers(write.transaction, behindIds);
      const remindedIds = await listUserIdsRemindedAfter(
        write.transaction,
        behindIds,
        new Date(context.now.getTime() - DAY_MS),
      );
      const recipientIds = behindIds.filter(id => !remindedIds.includes(id));
      for (const id of recipientIds) {
        write.enqueueMail(buildReminderMail(id, context.user.fullName));
        write.recordChange({
          action: HOUR_REMINDER_ACTION,
          recordId: id,
          ownerId: id,
          fields: [],
        });
      }
      return {
        remindedCount: recipientIds.length,
        skippedCount: behindIds.length - recipientIds.length,
      };
    });
  }
}
