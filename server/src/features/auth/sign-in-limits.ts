import { Injectable } from '@nestjs/common';
import { ApiError } from '@wardtally/domain';
import { Pool } from 'pg';
import { HourlyRateLimit } from '../../http/rate-limit';

const MAX_SENDS_PER_ACCOUNT = 5;
const MAX_FAILURES_PER_ACCOUNT = 10;
// High, because a whole hospital shares one network address.
const MAX_FAILURES_PER_ADDRESS = 1000;

@Injectable()
export class SignInLimits {
  private readonly accountSends: HourlyRateLimit;
  private readonly accountFailures: HourlyRateLimit;
  private readonly addressFailures: HourlyRateLimit;

  constructor(pool: Pool) {
    this.accountSends = new HourlyRateLimit(
      pool,
      'account-sends',
      MAX_SENDS_PER_ACCOUNT,
    );
    this.accountFailures = new HourlyRateLimit(
      pool,
      'account-failures',
      MAX_FAILURES_PER_ACCOUNT,
    );
    this.addressFailures = new HourlyRateLimit(
      pool,
      'address-failures',
      MAX_FAILURES_PER_ADDRESS,
    );
  }

  /** A send that fails is not counted, so a mail outage locks nobody out. */
  async limitSends(userId: string, send: () => Promise<void>): Promise<void> {
    await this.accountSends.consume(userId);
    try {
      await send();
    } catch (error) {
      await this.accountSends.refund(userId);
      throw error;
    }
  }

  /** Counts first and refunds on success, so parallel attempts are limited too. */
  async limitAccountFailures(
    userId: string,
    verify: () => Promise<void>,
  ): Promise<void> {
    await this.accountFailures.consume(userId);
    await verify();
    await this.accountFailures.refund(userId);
  }

  async limitAddressFailures<Result>(
    clientAddress: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.addressFailures.assertAvailable(clientAddress);
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof ApiError) {
        await this.addressFailures.consume(clientAddress);
      }
      throw error;
    }
  }
}
