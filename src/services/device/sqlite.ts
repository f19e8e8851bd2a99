export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}
