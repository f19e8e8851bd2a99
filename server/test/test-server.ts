import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, inject } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/database/postgres';
import { insertProgram, insertUser } from '../../dev/database/records';
import { SURGERY_PROGRAM } from '../../dev/sampleData/programs';
import { createDevConfig } from '../../dev/server/devConfig';
import { InMemoryDirectory } from '../../dev/server/InMemoryDirectory';
import { createDependencies } from '../src/create-dependencies';
import { createServer } from '../src/create-server';
import { Database } from '../src/db/database';
import { SessionService } from '../src/features/auth/session.service';
import { createLogger } from '../src/logger';
import { createApiClient } from './api-client';
import { FakeClock, NOW } from './fake-clock';
import { TestMailbox } from './test-mailbox';

/** The real server on its own PostgreSQL database and SMTP server. */
class TestServer {
  clock = new FakeClock();
  directory = new InMemoryDirectory();
  mailbox = new TestMailbox();
  logLines = [];
  config;
  app;
  database;
  /** A client without a session. */
  anonymous;
  /** A new copy of the sample surgery program for each test. */
  program;

  async start(environment) {
    await this.mailbox.start();
    this.config = createDevConfig({
      DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
      SMTP_URL: this.mailbox.url,
      ...environment,
    });
    this.app = await this.createInstance();
    this.database = this.app.get(Database);
    this.anonymous = createApiClient(this.app);
  }

  async stop() {
    await this.app.close();
    await this.mailbox.stop();
    await dropDatabase(this.config.DATABASE_URL);
  }

  async reset() {
    this.clock.setTime(NOW);
    this.directory.isAvailable = true;
    this.mailbox.isAvailable = true;
    this.program = await this.createProgram();
  }

  /** Creates a server instance on the same database; the caller closes it. */
  async createInstance() {
    const app = await createServer({
      ...createDependencies(this.config, this.directory),
      clock: this.clock,
      logger: createLogger('debug', {
        write: line => this.logLines.push(line),
      }),
    });
    await app.init();
    await app.getHttpAdapter().getInstance().ready();
    return app;
  }

  createProgram(overrides = {}) {
    return insertProgram(this.database, { ...SURGERY_PROGRAM, ...overrides });
  }

  /** Creates a signed-in user; `user.api` sends requests as that user. */
  async createUser(
    role,
    { program = this.program, fullName = `Test ${role}` } = {},
  ) {
    const email = `${role}.${randomUUID()}@example.org`;
    const user = await insertUser(this.database, program, {
      email,
      fullName,
      role,
    });
    this.directory.addAccount(user);
    return this.signIn(user);
  }

  /** Starts a new session, as needed after moving the clock over 15 minutes. */
  async signIn(user, deviceName?) {
    const { accessToken, refreshToken } = await this.app
      .get(SessionService)
      .createSession(user, deviceName);
    const api = createApiClient(this.app, accessToken);
    return Object.assign(user, { accessToken, refreshToken, api });
  }

  deactivateUser({ id }) {
    return this.database
      .updateTable('users')
      .set({ deactivatedAt: this.clock.now().toISOString() })
      .where('id', '=', id)
      .execute();
  }

  /** Waits until the mail queue is empty, then returns all mail to `user`. */
  async receiveMail(user) {
    const countQueuedJobs = async () => {
      const { rows } = await sql`select id from graphile_worker.jobs`.execute(
        this.database,
      );
      const jobIds = rows.map(({ id }) => id);
      // Skips the backoff of jobs that have failed.
      await sql`select graphile_worker.reschedule_jobs(${jobIds}, run_at := now())`.execute(
        this.database,
      );
      return jobIds.length;
    };
    await expect.poll(countQueuedJobs, { timeout: 30_000 }).toBe(0);
    return this.mailbox.listMessages(user.email);
  }

  listAuditEvents(recordId) {
    return this.database
      .selectFrom('audit_events')
      .selectAll()
      .where('recordId', '=', recordId)
      .orderBy('id')
      .execute();
  }
}

/** Registers the hooks that run one TestServer for the calling test file. */
export function setUpTestServer(environment = {}) {
  const server = new TestServer();
  beforeAll(() => server.start(environment));
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
