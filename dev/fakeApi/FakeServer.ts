import type { ApiError, User } from '@wardtally/domain';
import type { Api, ApiClient } from '../../src/services/api';
import type { TokenProvider } from '../../src/services/api/types';
import { completeApi } from './completeApi';
import { FakeAuth, getFakeUser } from './FakeAuth';
import { createFakeCatalog, FAKE_USERS } from './fakeData';
import { FakeHours } from './FakeHours';
import { FakeNetwork } from './FakeNetwork';
import { FakeProcedures } from './FakeProcedures';
import { FakeEvaluations } from './FakeEvaluations';
import { FakeObservations } from './FakeObservations';
import { FakeConferences } from './FakeConferences';
import { FakeSchedules } from './FakeSchedules';
import type { FakeConnection } from './types';

/** An in-memory API for the app's tests. Its rules come from the domain. */
export class FakeServer implements ApiClient {
  readonly network = new FakeNetwork();
  readonly auth = new FakeAuth(this.network);
  readonly catalog = createFakeCatalog();
  readonly hours = new FakeHours();
  readonly procedures = new FakeProcedures();
  readonly evaluations = new FakeEvaluations();
  readonly observations = new FakeObservations();
  readonly conferences = new FakeConferences();
  readonly schedules = new FakeSchedules();
  /** Each write takes the first of these errors, if there is one, and throws it. */
  readonly writeErrors: ApiError[] = [];

  private readonly responsesByKey = new Map<string, unknown>();

  createApi(tokens: TokenProvider): Api {
    const connection = this.createConnection(tokens);
    return {
      session: completeApi<Api['session']>({
        signOut: () => connection.handleRequest(() => ({ ok: true })),
      }),
      catalog: {
        getCatalog: () => connection.handleRequest(() => this.catalog),
        listMembers: () =>
          connection.handleRequest(() => ({
            items: FAKE_USERS,
            nextCursor: null,
          })),
      },
      hours: this.hours.createApi(connection),
      procedures: this.procedures.createApi(connection),
      evaluations: this.evaluations.createApi(connection),
      observations: this.observations.createApi(connection),
      conferences: this.conferences.createApi(connection),
      schedules: this.schedules.createApi(connection),
      reports: completeApi<Api['reports']>({}),
      setup: completeApi<Api['setup']>({}),
    };
  }

  private createConnection(tokens: TokenProvider): FakeConnection {
    return {
      catalog: this.catalog,
      handleRequest: async (handler, metadata) => {
        const user = getFakeUser(await tokens.getAccessToken());
        return this.network.transmit(() =>
          metadata
            ? this.runWrite(metadata.idempotencyKey, user, handler)
            : handler(user),
        );
      },
    };
  }

  private runWrite<Response>(
    idempotencyKey: string,
    user: User,
    handler: (user: User) => Response,
  ): Response {
    if (!this.responsesByKey.has(idempotencyKey)) {
      const error = this.writeErrors.shift();
      if (error) {
        throw error;
      }
      this.responsesByKey.set(idempotencyKey, handler(user));
    }
    return this.responsesByKey.get(idempotencyKey) as Response;
  }
}
