import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Logger } from 'pino';
import { SystemClock } from '../adapters/clock';
import { LdapDirectory } from '../adapters/ldap-directory';
import { createDependencies } from '../create-dependencies';
import { createServer } from '../create-server';
import { migrateDatabase } from '../db/migrate';
import { parseProductionConfig } from '../production-config';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Keeps listening, because under npm one Ctrl-C arrives twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

/** Lets running requests and mail jobs finish, then closes the database pool. */
async function stopServer(
  server: NestFastifyApplication,
  logger: Logger,
): Promise<void> {
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // close() would wait for the keep-alive timeout of connections busy right now.
  setInterval(
    () => server.getHttpServer().closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  ).unref();
  await server.close();
}

export async function runServer(): Promise<void> {
  const config = parseProductionConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(
    config,
    new LdapDirectory(config, new SystemClock()),
  );
  const { logger } = dependencies;
  const server = await createServer(dependencies);
  const stopSignal = waitForStopSignal();
  await server.listen(config.PORT, config.HOST);

  logger.info({ signal: await stopSignal }, 'shutdown started');
  await stopServer(server, logger);
  logger.info('shutdown completed');
}
