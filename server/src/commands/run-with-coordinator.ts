import { SystemClock } from '../adapters/clock';
import type { DirectoryAccount } from '../adapters/directory';
import { LdapDirectory } from '../adapters/ldap-directory';
import { createPool, Database, type Queryable } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { parseProductionConfig } from '../production-config';

/** Looks up the `--coordinator` option, then runs `operation` in a transaction. */
export async function runWithCoordinator(
  email: string,
  operation: (
    transaction: Queryable,
    account: DirectoryAccount,
  ) => Promise<void>,
): Promise<DirectoryAccount> {
  const config = parseProductionConfig(process.env);
  const directory = new LdapDirectory(config, new SystemClock());
  const account = await directory.findByEmail(email);
  if (!account) {
    throw new Error(`--coordinator: ${email} is not in the directory`);
  }
  await migrateDatabase(config.DATABASE_URL);
  const pool = createPool(config.DATABASE_URL);
  await new Database(pool)
    .runTransaction(transaction => operation(transaction, account))
    .finally(() => pool.end());
  return account;
}
