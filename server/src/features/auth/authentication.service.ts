import { Injectable } from '@nestjs/common';
import { ApiError, MINUTE_MS } from '@wardtally/domain';
import DataLoader from 'dataloader';
import { Database } from '../../db/database';
import { AccessTokenService } from './access-token.service';
import {
  listSessionUsers,
  updateLastActiveAt,
  type SessionUser,
} from './sessions.queries';

@Injectable()
export class AuthenticationService {
  // Concurrent requests share one query. Results are not cached, and the query
  // starts after each request has arrived, so revocation is immediate.
  private readonly sessionLoader = new DataLoader(
    (sessionIds: readonly string[]) => this.loadSessionUsers(sessionIds),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly database: Database,
    private readonly accessTokens: AccessTokenService,
  ) {}

  async authenticateRequest(
    authorizationHeader: string | undefined,
    now: Date,
  ): Promise<SessionUser> {
    const token = authorizationHeader?.match(/^Bearer (.+)$/i)?.[1];
    const sessionId =
      token && (await this.accessTokens.readSessionId(token, now));
    const user = sessionId && (await this.sessionLoader.load(sessionId));
    if (!user) {
      throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
    }
    await this.recordActivity(user, now);
    return user;
  }

  /** Writes at most once a minute per session. */
  async recordActivity(
    session: Pick<SessionUser, 'sessionId' | 'lastActiveAt'>,
    now: Date,
  ): Promise<void> {
    const minuteStartMs = now.getTime() - (now.getTime() % MINUTE_MS);
    if (Date.parse(session.lastActiveAt) < minuteStartMs) {
      await updateLastActiveAt(this.database, session.sessionId, now);
    }
  }

  private async loadSessionUsers(
    sessionIds: readonly string[],
  ): Promise<(SessionUser | undefined)[]> {
    const users = await listSessionUsers(this.database, { sessionIds });
    const usersBySessionId = new Map(users.map(user => [user.sessionId, user]));
    return sessionIds.map(sessionId => usersBySessionId.get(sessionId));
  }
}
