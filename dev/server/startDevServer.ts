import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Directory } from '../../server/src/adapters/directory';
import type { ServerConfig } from '../../server/src/config';
import { createDependencies } from '../../server/src/create-dependencies';
import { createServer } from '../../server/src/create-server';
import { Database } from '../../server/src/db/database';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createDatabaseIfMissing } from '../database/postgres';
import { loadSampleData } from '../sampleData';

export async function startDevServer(
  config: ServerConfig,
  directory: Directory,
  previewOrigin: string,
): Promise<NestFastifyApplication> {
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = createDependencies(config, directory);
  // A passkey used in a browser has the origin of the page, not of an app.
  dependencies.relyingParty.origins.push(previewOrigin);
  const server = await createServer(dependencies);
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
