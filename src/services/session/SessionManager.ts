import {
  isSessionExpired,
  type AuthResponse,
  type User,
} from '@wardtally/domain';
import { createStore } from 'zustand/vanilla';
import { SerialQueue } from '../SerialQueue';
import { LocalDatabase } from '../storage/LocalDatabase';
import {
  openSession,
  type Session,
  type SessionCredentials,
  type SessionServices,
} from './openSession';
import {
  clearStoredSession,
  readStoredSession,
  writeStoredSession,
} from './storedSession';

const SIGN_OUT_TIMEOUT_MS = 2000;

export interface SessionState {
  session: Session | null;
  /** True if the last session ended without the user signing out. */
  hasExpired: boolean;
}

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. */
function waitForSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    const stopWaiting = (): void => {
      clearTimeout(timer);
      resolve();
    };
    promise.then(stopWaiting, stopWaiting);
  });
}

export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    session: null,
    hasExpired: false,
  }));
  // Each transition spans SQLite and the keychain, so they must not interleave.
  private readonly transitions = new SerialQueue();

  private constructor(
    private readonly services: SessionServices,
    private readonly database: LocalDatabase,
  ) {}

  /** Restores the stored session without using the network. */
  static async start(services: SessionServices): Promise<SessionManager> {
    const database = await LocalDatabase.open(await services.openDatabase());
    const manager = new SessionManager(services, database);
    await manager.resumeSession();
    return manager;
  }

  /** Call on each return to the foreground. Checks the 30 days, then renews them. */
  resumeSession(): Promise<void> {
    return this.transitions.runTask(async () => {
      const stored = await readStoredSession(this.database);
      if (!stored) {
        // The iOS keychain outlives a reinstall; the database does not.
        await this.services.tokenStore.clearToken();
      } else if (isSessionExpired(stored.lastActiveAt, new Date())) {
        await this.clearSession({ hasExpired: true });
      } else {
        await this.activateSession(stored);
      }
    });
  }

  signIn(response: AuthResponse): Promise<void> {
    return this.transitions.runTask(async () => {
      await this.clearSession({ hasExpired: false });
      await this.services.tokenStore.writeToken(response.refreshToken);
      await this.activateSession(response);
    });
  }

  /** Works offline too, because it deletes the only copy of the refresh token. */
  signOut({ discardUnsent }: { discardUnsent: boolean }): Promise<void> {
    return this.transitions.runTask(async () => {
      const { session } = this.state.getState();
      if (!session) {
        return;
      }
      if (discardUnsent) {
        await session.outbox.discardAllItems();
        await session.drafts.deleteAllDrafts();
      }
      await waitForSettled(session.api.session.signOut(), SIGN_OUT_TIMEOUT_MS);
      await this.clearSession({ hasExpired: false });
    });
  }

  /** Stops background work and keeps the stored session. */
  stop(): void {
    this.state.getState().session?.close();
  }

  private async activateSession(
    credentials: SessionCredentials,
  ): Promise<void> {
    await writeStoredSession(this.database, credentials.user);
    const session =
      this.state.getState().session ??
      (await openSession(this.services, this.database, credentials, {
        onUserRefreshed: user => this.updateUser(user),
        onSessionEnded: () => this.expireSession(),
      }));
    this.state.setState({ session });
    session.outbox.syncNow();
  }

  private updateUser(user: User): Promise<void> {
    return this.transitions.runTask(async () => {
      const { session } = this.state.getState();
      if (session?.user.id === user.id) {
        await writeStoredSession(this.database, user);
        this.state.setState({ session: { ...session, user } });
      }
    });
  }

  private expireSession(): Promise<void> {
    return this.transitions.runTask(() =>
      this.clearSession({ hasExpired: true }),
    );
  }

  private async clearSession({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<void> {
    this.stop();
    try {
      await this.services.tokenStore.clearToken();
      await clearStoredSession(this.database);
    } finally {
      this.state.setState({ session: null, hasExpired });
    }
  }
}
