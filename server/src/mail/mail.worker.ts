import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { run, type Runner } from 'graphile-worker';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { Directory } from '../adapters/directory';
import { Mailer } from '../adapters/mailer';
import { Database } from '../db/database';
import { silentJobLogger } from '../db/jobs';
import { LOGGER } from '../logger';
import { SEND_MAIL_TASK, type UserMail } from './mail-queue';

/** Sends queued mail. A failed job is retried with backoff for about four days. */
@Injectable()
export class MailWorker
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private runner?: Runner;

  constructor(
    private readonly pool: Pool,
    private readonly database: Database,
    private readonly directory: Directory,
    private readonly mailer: Mailer,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      logger: silentJobLogger,
      concurrency: 2,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: {
        [SEND_MAIL_TASK]: payload => this.deliverMail(payload as UserMail),
      },
    });
    this.runner.events.on('job:error', ({ job, error }) =>
      this.logger.warn(
        { err: error, attempts: job.attempts },
        'mail job failed',
      ),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }

  /** Sends nothing to a user who is deactivated or has left the directory. */
  private async deliverMail({
    userId,
    subject,
    text,
  }: UserMail): Promise<void> {
    const user = await this.database
      .selectFrom('users')
      .select('directoryId')
      .where('id', '=', userId)
      .where('deactivatedAt', 'is', null)
      .executeTakeFirst();
    const account = user && (await this.directory.findById(user.directoryId));
    if (account) {
      await this.mailer.sendMail({ to: account.email, subject, text });
    }
  }
}
