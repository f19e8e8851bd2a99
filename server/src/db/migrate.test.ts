import { Migrator } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/database/postgres';
import { loadSampleData } from '../../../dev/sampleData';
import { NOW } from '../../test/fake-clock';
import { createPool, Database } from './database';
import { migrateDatabase } from './migrate';
import { migrations } from './migrations';

async function dumpTables(database, tableNames) {
  const rowsByTable = {};
  for (const name of tableNames) {
    rowsByTable[name] = await database.selectFrom(name).selectAll().execute();
  }
  return rowsByTable;
}

it('keeps every row of a database of release 0.1.0', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = new Database(createPool(databaseUrl));
  onTestFinished(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  const provider = { getMigrations: async () => migrations };
  await new Migrator({ db: database, provider }).migrateTo('0011-reports');
  await loadSampleData(database, new Date(NOW));
  const tableNames = (await database.introspection.getTables()).map(
    ({ name }) => name,
  );
  const storedRows = await dumpTables(database, tableNames);

  await migrateDatabase(databaseUrl);

  expect(storedRows.hour_entries).not.toHaveLength(0);
  expect(await dumpTables(database, tableNames)).toEqual(storedRows);
});
