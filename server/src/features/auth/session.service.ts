import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  createSessionEndedError,
  DAY_MS,
  isSessionExpired,
  type AuthResponse,
  type User,
} from '@wardtally/domain';
import { Clock } from '../../adapters/clock';
import { Directory, DirectoryUnavailableError } from '../../adapters/directory';
import { Database } from '../../db/database';
import { AccessTokenService } from './access-token.service';
import { AuthenticationService } from './authentication.service';
import {
  deleteSession,
  findSessionByTokenHash,
  insertSession,
  rotateRefreshToken,
  updateDirectoryCheckedAt,
  type RefreshTokenSession,
} from './sessions.queries';
import { findActiveUser, updateUserFromDirectory } from './users.queries';

const DIRECTORY_GRACE_PERIOD_MS = DAY_MS;

function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

@Injectable()
export class SessionService {
  constructor(
    private readonly database: Database,
    private readonly directory: Directory,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokenService,
    private readonly authentication: AuthenticationService,
  ) {}

  async createSession(user: User, deviceName?: string): Promise<AuthResponse> {
    const now = this.clock.now();
    const refreshToken = generateRefreshToken();
    const sessionId = await insertSession(
      this.database,
      user.id,
      hashToken(refreshToken),
      now,
      deviceName,
    );
    const accessToken = await this.accessTokens.issueToken(sessionId, now);
    return { accessToken, refreshToken, user };
  }

  async refreshSession(presentedToken: string): Promise<AuthResponse> {
    const session = await findSessionByTokenHash(
      this.database,
      hashToken(presentedToken),
    );
    if (!session) {
      throw createSessionEndedError();
    }
    const response = await this.renewSession(session, this.clock.now());
    if (!response) {
      await this.endSession(session.sessionId);
      throw createSessionEndedError();
    }
    return response;
  }

  endSession(sessionId: string): Promise<void> {
    return deleteSession(this.database, sessionId);
  }

  /** Resolves to undefined if the session must end. */
  private async renewSession(
    session: RefreshTokenSession,
    now: Date,
  ): Promise<AuthResponse | undefined> {
    if (isSessionExpired(session.lastActiveAt, now)) {
      return undefined;
    }
    if (!(await this.verifyDirectoryAccount(session, now))) {
      return undefined;
    }
    const user = await findActiveUser(this.database, session.directoryId);
    // The person may since have become a user of another program.
    if (user?.id !== session.userId) {
      return undefined;
    }
    const refreshToken = generateRefreshToken();
    const isRotated = await rotateRefreshToken(
      this.database,
      session,
      hashToken(refreshToken),
      now,
    );
    if (!isRotated) {
      return undefined;
    }
    await this.authentication.recordActivity(session, now);
    const accessToken = await this.accessTokens.issueToken(
      session.sessionId,
      now,
    );
    return { accessToken, refreshToken, user };
  }

  /** During a directory outage, its last answer holds for the grace period. */
  private async verifyDirectoryAccount(
    session: RefreshTokenSession,
    now: Date,
  ): Promise<boolean> {
    try {
      const account = await this.directory.findById(session.directoryId);
      if (!account) {
        return false;
      }
      await updateUserFromDirectory(this.database, account);
      await updateDirectoryCheckedAt(this.database, session.sessionId, now);
      return true;
    } catch (error) {
      const answerAgeMs =
        now.getTime() - Date.parse(session.directoryCheckedAt);
      if (
        error instanceof DirectoryUnavailableError &&
        answerAgeMs <= DIRECTORY_GRACE_PERIOD_MS
      ) {
        return true;
      }
      throw error;
    }
  }
}
