import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@wardtally/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { Clock } from '../../adapters/clock';
import { CONFIG, type ServerConfig } from '../../config';
import type { Queryable } from '../../db/database';
import { deriveKey } from '../../keys';
import { insertUsedChallenge } from './passkeys.queries';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;
const ALGORITHM = 'HS256';

/**
 * Issues single-use WebAuthn challenges. A challenge is a signed token that is
 * stored only once used, so that anonymous requests for one write nothing.
 */
@Injectable()
export class ChallengeService {
  private readonly key: Uint8Array;

  constructor(
    @Inject(CONFIG) config: ServerConfig,
    private readonly clock: Clock,
  ) {
    this.key = deriveKey(config.APP_SECRET, 'passkey-challenge');
  }

  issueChallenge(purpose: string): Promise<string> {
    const expiresAt = new Date(this.clock.now().getTime() + CHALLENGE_TTL_MS);
    return new SignJWT()
      .setProtectedHeader({ alg: ALGORITHM })
      .setJti(randomUUID())
      .setSubject(purpose)
      .setExpirationTime(expiresAt)
      .sign(this.key);
  }

  /** Resolves to true once for an unexpired challenge issued for `purpose`. */
  async redeemChallenge(
    database: Queryable,
    challenge: string,
    purpose: string,
  ): Promise<boolean> {
    const now = this.clock.now();
    try {
      const { payload } = await jwtVerify<{ jti: string }>(
        challenge,
        this.key,
        { algorithms: [ALGORITHM], subject: purpose, currentDate: now },
      );
      return await insertUsedChallenge(database, payload.jti, now);
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return false;
      }
      throw error;
    }
  }
}
