import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import {
  ApiError,
  MINUTE_MS,
  PASSCODE_LENGTH,
  PASSCODE_TTL_MINUTES,
} from '@wardtally/domain';
import { Clock } from '../../adapters/clock';
import { CONFIG, type ServerConfig } from '../../config';
import { Database } from '../../db/database';
import { deriveKey } from '../../keys';
import {
  deleteMatchingPasscode,
  incrementAttemptCount,
  upsertPasscode,
} from './passcodes.queries';

const MAX_ATTEMPTS = 5;

function generatePasscode(): string {
  return String(randomInt(10 ** PASSCODE_LENGTH)).padStart(
    PASSCODE_LENGTH,
    '0',
  );
}

@Injectable()
export class PasscodeService {
  private readonly key: Uint8Array;

  constructor(
    @Inject(CONFIG) config: ServerConfig,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.key = deriveKey(config.APP_SECRET, 'passcode');
  }

  /** Resolves to a new passcode, which replaces the user's previous one. */
  async issuePasscode(userId: string): Promise<string> {
    const passcode = generatePasscode();
    await upsertPasscode(
      this.database,
      userId,
      this.hashPasscode(userId, passcode),
      new Date(this.clock.now().getTime() + PASSCODE_TTL_MINUTES * MINUTE_MS),
    );
    return passcode;
  }

  /** Throws unless `passcode` is the user's current one, which it invalidates. */
  async redeemPasscode(userId: string, passcode: string): Promise<void> {
    // Counted before comparing, so that parallel guesses share the limit.
    const attemptCount = await incrementAttemptCount(
      this.database,
      userId,
      this.clock.now(),
    );
    if (attemptCount === undefined || attemptCount > MAX_ATTEMPTS) {
      throw new ApiError(
        401,
        'passcode_expired',
        'That passcode no longer works. Ask for a new one.',
      );
    }
    const hash = this.hashPasscode(userId, passcode);
    if (!(await deleteMatchingPasscode(this.database, userId, hash))) {
      throw new ApiError(
        401,
        'passcode_incorrect',
        'That passcode is not right. Use the one in the newest message.',
      );
    }
  }

  private hashPasscode(userId: string, passcode: string): string {
    return createHmac('sha256', this.key)
      .update(`${userId}:${passcode}`)
      .digest('hex');
  }
}
