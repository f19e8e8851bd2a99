import { SystemClock } from './adapters/clock';
import { LdapDirectory } from './adapters/ldap-directory';
import { SmtpMailer } from './adapters/smtp-mailer';
import { ConfigError, parseConfig, productionConfigSchema } from './config';
import { createServer } from './create-server';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logger';

async function startServer(): Promise<void> {
  const config = parseConfig(productionConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);
  const server = await createServer({
    config,
    logger: createLogger(config.LOG_LEVEL),
    clock: new SystemClock(),
    directory: new LdapDirectory(config),
    mailer: new SmtpMailer(config),
  });
  server.enableShutdownHooks();
  await server.listen(config.PORT, config.HOST);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
