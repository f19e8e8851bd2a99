import { Inject, Injectable } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS } from '@wardtally/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { CONFIG, type ServerConfig } from '../../config';
import { deriveKey } from '../../keys';

const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

interface AccessTokenClaims {
  sid: string;
  exp: number;
}

@Injectable()
export class AccessTokenService {
  private readonly key: Uint8Array;
  // Caches signature checks only. Expiry and revocation are checked each time.
  private readonly verifiedClaims = new LRUCache<string, AccessTokenClaims>({
    max: 20_000,
  });

  constructor(@Inject(CONFIG) config: ServerConfig) {
    this.key = deriveKey(config.APP_SECRET, 'access-token');
  }

  issueToken(sessionId: string, now: Date): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_TTL_MS))
      .sign(this.key);
  }

  /** Resolves to undefined if `token` is malformed, forged or expired. */
  async readSessionId(token: string, now: Date): Promise<string | undefined> {
    const claims =
      this.verifiedClaims.get(token) ?? (await this.verifyToken(token, now));
    const isValid = claims && now.getTime() < claims.exp * SECOND_MS;
    return isValid ? claims.sid : undefined;
  }

  private async verifyToken(
    token: string,
    now: Date,
  ): Promise<AccessTokenClaims | undefined> {
    try {
      const { payload } = await jwtVerify<AccessTokenClaims>(token, this.key, {
        algorithms: [ALGORITHM],
        currentDate: now,
      });
      this.verifiedClaims.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return undefined;
      }
      throw error;
    }
  }
}
