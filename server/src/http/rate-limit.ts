import { ApiError, MINUTE_MS } from '@wardtally/domain';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

const WINDOW_SECONDS = 3600;

function createRateLimitError(retryAfterMs: number): ApiError {
  const minutes = Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS));
  return new ApiError(
    429,
    'rate_limited',
    `Too many attempts. Try again in ${minutes} min.`,
  );
}

/** An hourly limit per key, stored in PostgreSQL so that instances share it. */
export class HourlyRateLimit {
  private readonly limiter: RateLimiterPostgres;

  constructor(
    pool: Pool,
    name: string,
    private readonly maxCount: number,
  ) {
    this.limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: maxCount,
      duration: WINDOW_SECONDS,
    });
  }

  /** Counts one event atomically; throws a 429 if that exceeds the limit. */
  async consume(key: string): Promise<void> {
    const usage = await this.limiter.penalty(key);
    if (usage.consumedPoints > this.maxCount) {
      throw createRateLimitError(usage.msBeforeNext);
    }
  }

  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }

  /** Throws a 429 if the limit is reached, without counting an event. */
  async assertAvailable(key: string): Promise<void> {
    const usage = await this.limiter.get(key);
    if (usage && usage.consumedPoints >= this.maxCount) {
      throw createRateLimitError(usage.msBeforeNext);
    }
  }
}
