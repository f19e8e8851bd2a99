import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';

const APPLICATION_NAME = 'simulated-instance';

/** Two server processes on one database. A killed one is replaced. */
export class Cluster {
  instances = [];
  crashCount = 0;
  private replacement;

  constructor(
    private readonly database,
    private readonly databaseUrl,
    private readonly smtpUrl,
  ) {}

  async start() {
    await Promise.all([this.startInstance(), this.startInstance()]);
  }

  async stop() {
    await this.replacement;
    this.instances.forEach(({ child }) => child.kill('SIGKILL'));
  }

  async killInstance(instance) {
    await this.replacement;
    if (this.replacement || !this.instances.includes(instance)) {
      return;
    }
    this.instances = this.instances.filter(other => other !== instance);
    instance.child.kill('SIGKILL');
    this.replacement = this.startInstance().then(
      () => (this.replacement = undefined),
    );
  }

  async cutDatabaseConnections() {
    // An instance that loses its connection while starting is meant to exit.
    await this.replacement;
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}
    `.execute(this.database);
  }

  private async startInstance() {
    const child = fork(
      'server/build/simulationServer.js',
      [this.databaseUrl, this.smtpUrl],
      {
        env: { ...process.env, PGAPPNAME: APPLICATION_NAME },
        execArgv: [],
      },
    );
    child.on('exit', (_code, signal) => {
      if (signal !== 'SIGKILL') {
        this.crashCount += 1;
      }
    });
    const [url] = await once(child, 'message');
    this.instances.push({ child, url });
  }
}
