import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../sqlite';

/** AppDelegate.swift and data_extraction_rules.xml exclude this file from backups. */
export function openSqliteDatabase(): Promise<SqliteConnection> {
  return openDatabaseAsync('wardtally.db');
}
