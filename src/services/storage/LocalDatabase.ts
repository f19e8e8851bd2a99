import type { SqliteConnection, SqlValue } from '../device/sqlite';
import { SerialQueue } from '../SerialQueue';
import { MIGRATIONS } from './migrations';

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export class LocalDatabase {
  // There is one connection, so a concurrent call would join an open transaction.
  private readonly queue = new SerialQueue();

  private constructor(private readonly connection: SqliteConnection) {}

  static async open(connection: SqliteConnection): Promise<LocalDatabase> {
    const database = new LocalDatabase(connection);
    await database.applyMigrations();
    return database;
  }

  selectRows<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    return this.queue.runTask(() =>
      this.connection.getAllAsync<Row>(sql, params),
    );
  }

  async runStatement(sql: string, params: SqlValue[] = []): Promise<void> {
    await this.queue.runTask(() => this.connection.runAsync(sql, params));
  }

  runTransaction(statements: readonly SqlStatement[]): Promise<void> {
    // One statement is atomic by itself, which saves two native calls.
    if (statements.length === 1) {
      return this.runStatement(statements[0].sql, statements[0].params);
    }
    return this.queue.runTask(async () => {
      await this.connection.execAsync('begin immediate');
      try {
        for (const { sql, params = [] } of statements) {
          await this.connection.runAsync(sql, params);
        }
        await this.connection.execAsync('commit');
      } catch (error) {
        await this.connection.execAsync('rollback');
        throw error;
      }
    });
  }

  private async applyMigrations(): Promise<void> {
    const [{ user_version: currentVersion }] = await this.selectRows<{
      user_version: number;
    }>('pragma user_version');
    if (currentVersion >= MIGRATIONS.length) {
      return;
    }
    const statements = [
      ...MIGRATIONS.slice(currentVersion).flat(),
      `pragma user_version = ${MIGRATIONS.length}`,
    ];
    await this.runTransaction(statements.map(sql => ({ sql })));
  }
}
