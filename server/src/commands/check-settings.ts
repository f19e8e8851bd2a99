import { emailSchema } from '@wardtally/domain';
import { z } from 'zod';
import { SystemClock } from '../adapters/clock';
import { LdapDirectory } from '../adapters/ldap-directory';
import { SmtpMailer } from '../adapters/smtp-mailer';
import { createPool } from '../db/database';
import {
  parseProductionConfig,
  type ProductionConfig,
} from '../production-config';
import { describeError } from './describe-error';
import { parseOptions } from './parse-options';

const MIN_POSTGRES_VERSION = 15;

/** Resolves to a description of what worked. */
type Check = (config: ProductionConfig, email?: string) => Promise<string>;

interface DatabaseCapabilities {
  version: number;
  canCreate: boolean;
  hasIcu: boolean;
}

async function checkDatabase(config: ProductionConfig): Promise<string> {
  const pool = createPool(config.DATABASE_URL);
  const { rows } = await pool
    .query<DatabaseCapabilities>(
      `select
        current_setting('server_version_num')::integer / 10000 as version,
        has_database_privilege(current_database(), 'create')
          and has_schema_privilege(current_schema(), 'create') as "canCreate",
        to_regcollation('"und-x-icu"') is not null as "hasIcu"`,
    )
    .finally(() => pool.end());
  const [{ version, canCreate, hasIcu }] = rows;
  if (version < MIN_POSTGRES_VERSION) {
    throw new Error(`Version ${version} is older than ${MIN_POSTGRES_VERSION}`);
  }
  if (!canCreate) {
    throw new Error('The role in DATABASE_URL must own the database');
  }
  if (!hasIcu) {
    throw new Error('The database needs ICU collations and UTF8 encoding');
  }
  return `version ${version}`;
}

async function checkDirectory(
  config: ProductionConfig,
  email?: string,
): Promise<string> {
  const directory = new LdapDirectory(config, new SystemClock());
  if (!email) {
    await directory.verifyConnection();
    return 'accounts are readable';
  }
  const account = await directory.findByEmail(email);
  if (!account) {
    throw new Error(`${email} does not match exactly one enabled account`);
  }
  // Each session refresh depends on this lookup.
  if (!(await directory.findById(account.directoryId))) {
    throw new Error(`A search by LDAP_ID_ATTRIBUTE does not find ${email}`);
  }
  return `${account.fullName}, id ${account.directoryId}, mobile ${account.mobileNumber ?? 'not set'}`;
}

async function checkSmtp(
  config: ProductionConfig,
  email?: string,
): Promise<string> {
  const mailer = new SmtpMailer(config);
  if (!email) {
    await mailer.verifyConnection();
    return 'connection accepted';
  }
  await mailer.sendMail({
    to: email,
    subject: 'Wardtally test message',
    text: `The Wardtally server at ${config.PUBLIC_URL} can send you mail.`,
  });
  return `test message sent to ${email}`;
}

const CHECKS: Record<string, Check> = {
  PostgreSQL: checkDatabase,
  Directory: checkDirectory,
  SMTP: checkSmtp,
};

/** Reaches every service and reports on each, without changing the database. */
export async function checkSettings(args: string[]): Promise<void> {
  const { email } = parseOptions(
    args,
    { email: { type: 'string' } },
    z.object({ email: emailSchema.optional() }),
  );
  const config = parseProductionConfig(process.env);
  for (const [serviceName, check] of Object.entries(CHECKS)) {
    try {
      console.log(`ok      ${serviceName}: ${await check(config, email)}`);
    } catch (error) {
      console.log(`FAILED  ${serviceName}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}
