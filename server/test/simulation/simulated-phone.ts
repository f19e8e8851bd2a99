import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openMemoryDatabase } from '../../../__tests__/support/memoryDatabase';
import { createHttpApiClient } from '../../../src/services/api';
import { findNextItem } from '../../../src/services/outbox/items';
import { SessionManager } from '../../../src/services/session/SessionManager';

/** The app's real session, outbox, SQLite storage and HTTP client. */
export class SimulatedPhone {
  private manager;
  private services;

  static async start(serverUrl, authResponse) {
    const phone = new SimulatedPhone();
    const sqlite = await openMemoryDatabase();
    let refreshToken = null;
    phone.services = {
      apiClient: createHttpApiClient(serverUrl),
      openDatabase: async () => sqlite,
      createId: randomUUID,
      tokenStore: {
        readToken: async () => refreshToken,
        writeToken: async token => (refreshToken = token),
        clearToken: async () => (refreshToken = null),
      },
    };
    await phone.restart();
    await phone.manager.signIn(authResponse);
    return phone;
  }

  get outbox() {
    const { session } = this.manager.state.getState();
    expect(session, 'the phone was signed out').not.toBeNull();
    return session.outbox;
  }

  get items() {
    return this.outbox.state.getState().items;
  }

  async restart() {
    this.stop();
    this.manager = await SessionManager.start(this.services);
  }

  stop() {
    this.manager?.stop();
  }

  /** Resolves to false if the rejection was shown in the open form. */
  async saveAction(request) {
    try {
      await this.outbox.submitRequests([request]);
      return true;
    } catch (error) {
      expect(error).toMatchObject({ code: 'overlap' });
      return false;
    }
  }

  async syncUntilSettled() {
    const syncOnce = async () => {
      await this.outbox.syncNow();
      return findNextItem(this.items);
    };
    await expect
      .poll(syncOnce, { interval: 10, timeout: 240_000 })
      .toBeUndefined();
  }
}
