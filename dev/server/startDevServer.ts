import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { SystemClock } from '../../server/src/adapters/clock';
import type { Directory } from '../../server/src/adapters/directory';
import { SmtpMailer } from '../../server/src/adapters/smtp-mailer';
import type { ServerConfig } from '../../server/src/config';
import { createServer } from '../../server/src/create-server';
import { Database } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createLogger } from '../../server/src/logger';
import { createDatabaseIfMissing } from '../database/postgres';
import { loadSampleData } from '../sampleData';

export async function startDevServer(
  config: ServerConfig,
  directory: Directory,
): Promise<NestFastifyApplication> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const server = await createServer({
    config,
    directory,
    logger: createLogger(config.LOG_LEVEL),
    clock: new SystemClock(),
    mailer: new SmtpMailer(config),
  });
  await loadSampleData(server.get(Database), new Date());

  // Only the browser preview is cross-origin; a phone needs no CORS.
  server.enableCors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Content-Disposition'],
    maxAge: 7200,
  });
  await server.listen(config.PORT, config.HOST);
  return server;
}
