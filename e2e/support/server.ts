// The real server, a mailbox and the exported app, on a new database.
import { createDatabase, dropDatabase } from '../../dev/database/postgres';
import { exitWithError } from '../../dev/exitWithError';
import { startMailbox } from '../../dev/mailbox';
import {
  createDevConfig,
  SMS_GATEWAY_ADDRESS,
} from '../../dev/server/devConfig';
import { serveExportedPreview } from '../../dev/server/serveExportedPreview';
import { startDevServer } from '../../dev/server/startDevServer';
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  MAILBOX_PORT,
  SMTP_PORT,
} from './addresses';
import { TestDirectory } from './TestDirectory';

await dropDatabase(DATABASE_URL).catch(exitWithError);
await createDatabase(DATABASE_URL);
await startMailbox(SMTP_PORT, MAILBOX_PORT);

const config = createDevConfig({
  DATABASE_URL,
  PORT: String(API_PORT),
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  SMS_GATEWAY_ADDRESS,
  LOG_LEVEL: 'error',
});
await startDevServer(config, new TestDirectory(), APP_URL);
await serveExportedPreview(APP_PORT, API_URL);

// Replaces the listeners of the libraries, which would exit before the drop.
process.removeAllListeners('SIGTERM').once('SIGTERM', async () => {
  await dropDatabase(DATABASE_URL);
  process.exit(0);
});
