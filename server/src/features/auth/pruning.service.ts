import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { HOUR_MS } from '@wardtally/domain';
import type { Logger } from 'pino';
import { Clock } from '../../adapters/clock';
import { Database } from '../../db/database';
import { LOGGER } from '../../logger';
import {
  deleteExpiredChallenges,
  deleteExpiredPasscodes,
  deleteExpiredSessions,
  deleteSupersededRefreshTokens,
} from './pruning.queries';

/**
 * Deletes expired sign-in data at start-up and hourly. The deletes are
 * idempotent, so several instances need no coordination.
 */
@Injectable()
export class PruningService
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.pruneExpiredRows();
    this.timer = setInterval(() => this.pruneExpiredRows(), HOUR_MS);
  }

  beforeApplicationShutdown(): void {
    clearInterval(this.timer);
  }

  private async pruneExpiredRows(): Promise<void> {
    const now = this.clock.now();
    try {
      await deleteExpiredPasscodes(this.database, now);
      await deleteExpiredChallenges(this.database, now);
      await deleteExpiredSessions(this.database, now);
      await deleteSupersededRefreshTokens(this.database, now);
    } catch (error) {
      this.logger.warn({ err: error }, 'pruning failed');
    }
  }
}
