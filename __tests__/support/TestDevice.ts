import { randomUUID } from 'node:crypto';
import { FAKE_PASSCODE } from '../../dev/fakeApi/fakeData';
import { FakeServer } from '../../dev/fakeApi/FakeServer';
import { SessionManager } from '../../src/services/session/SessionManager';
import { openMemoryDatabase } from './memoryDatabase';
import TestDateTimePicker from './TestDateTimePicker';
import { createTestScanServices } from './testScanServices';
import { createTestNotificationServices } from './testNotificationServices';
import { createTestFileServices } from './testFileServices';
import { createTestPasskeyServices } from './testPasskeyServices';

/** A phone whose real SQLite database and keychain persist across restarts. */
export class TestDevice {
  refreshToken = null;
  connectivityListeners = new Set();
  manager;
  services;

  private constructor(
    readonly server,
    readonly sqlite,
    extraServices,
  ) {
    this.services = {
      apiClient: server,
      openDatabase: async () => sqlite,
      createId: randomUUID,
      DateTimePicker: TestDateTimePicker,
      tokenStore: {
        readToken: async () => this.refreshToken,
        writeToken: async token => (this.refreshToken = token),
        clearToken: async () => (this.refreshToken = null),
      },
      connectivity: {
        subscribe: listener => {
          this.connectivityListeners.add(listener);
          listener(!server.network.isOffline);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      ...createTestScanServices(),
      ...createTestNotificationServices(),
      ...createTestFileServices(),
      ...createTestPasskeyServices(),
      ...extraServices,
    };
  }

  static async create(server = new FakeServer(), extraServices = {}) {
    return new TestDevice(server, await openMemoryDatabase(), extraServices);
  }

  get session() {
    return this.manager.state.getState().session;
  }

  get outboxItems() {
    return this.session.outbox.state.getState().items;
  }

  /** Starts or restarts the app's services, without rendering. */
  async restart() {
    this.manager?.stop();
    this.manager = await SessionManager.start(this.services);
  }

  async signIn(login) {
    await this.restart();
    const email = `${login}@example.org`;
    await this.manager.signIn(
      await this.server.auth.signIn({ email, passcode: FAKE_PASSCODE }),
    );
    return this.session.user;
  }

  setOnline(isOnline) {
    this.server.network.isOffline = !isOnline;
    this.connectivityListeners.forEach(listener => listener(isOnline));
  }
}
