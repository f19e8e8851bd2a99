import {
  ApiError,
  createSessionEndedError,
  SESSION_ENDED,
  type User,
} from '@wardtally/domain';
import type { AuthApi } from '../api/authApi';
import type { TokenProvider } from '../api/types';
import type { TokenStore } from '../device/tokenStore';

export interface SessionListener {
  onUserRefreshed(user: User): void;
  onSessionEnded(): void;
}

/** Keeps one session's access token in memory, with one refresh at a time. */
export class SessionTokens implements TokenProvider {
  private activeRefresh?: Promise<string>;
  private isClosed = false;

  constructor(
    private readonly authApi: AuthApi,
    private readonly tokenStore: TokenStore,
    private readonly listener: SessionListener,
    private accessToken?: string,
  ) {}

  async getAccessToken(): Promise<string> {
    this.assertOpen();
    if (this.accessToken) {
      return this.accessToken;
    }
    this.activeRefresh ??= this.refreshTokens()
      .catch((error: unknown) => this.handleRefreshError(error))
      .finally(() => {
        this.activeRefresh = undefined;
      });
    return this.activeRefresh;
  }

  invalidateAccessToken(accessToken: string): void {
    if (this.accessToken === accessToken) {
      this.accessToken = undefined;
    }
  }

  close(): void {
    this.isClosed = true;
  }

  /** Checks after each await that the keychain does not belong to a new session. */
  private async refreshTokens(): Promise<string> {
    const refreshToken = await this.tokenStore.readToken();
    this.assertOpen();
    if (!refreshToken) {
      throw createSessionEndedError();
    }
    const response = await this.authApi.refreshSession({ refreshToken });
    this.assertOpen();
    await this.tokenStore.writeToken(response.refreshToken);
    this.assertOpen();
    this.accessToken = response.accessToken;
    this.listener.onUserRefreshed(response.user);
    return response.accessToken;
  }

  private handleRefreshError(error: unknown): never {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code !== SESSION_ENDED) {
      // As a 503, it is not mistaken for a rejection of the waiting request.
      throw ApiError.fromBody(503, error.toBody());
    }
    if (!this.isClosed) {
      this.listener.onSessionEnded();
    }
    throw error;
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw createSessionEndedError();
    }
  }
}
