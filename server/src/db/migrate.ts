import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import { createPool, Database } from './database';
import { silentJobLogger } from './jobs';
import { migrations } from './migrations';

/** Safe to run from several instances at once: the Migrator takes a lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    const migrator = new Migrator({
      db: new Database(pool),
      provider: { getMigrations: async () => migrations },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) {
      throw new Error('Failed to migrate the database at DATABASE_URL', {
        cause: error,
      });
    }
    await runMigrations({ pgPool: pool, logger: silentJobLogger });
  } finally {
    await pool.end();
  }
}
