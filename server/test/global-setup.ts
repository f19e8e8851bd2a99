import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/database/postgres';
import { migrateDatabase } from '../src/db/migrate';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
