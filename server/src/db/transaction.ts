// Kysely's own transactions wait for each statement before sending the next.
// Round trips dominate the cost of a write, so these pipeline their statements.
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';
import { getStatementName } from './prepared-query';
import type { Tables } from './tables';

export type TransactionOperation<Result> = (
  transaction: Kysely<Tables>,
) => Promise<Result>;

class TransactionConnection {
  private firstError: unknown;
  private hasEnded = false;

  constructor(private readonly client: PoolClient) {}

  async runStatement(
    text: string,
    values: unknown[] = [],
  ): Promise<QueryResult> {
    if (this.hasEnded) {
      throw new Error('A statement was started after its transaction ended');
    }
    const name = getStatementName(text);
    try {
      return await this.client.query({ name, text, values });
    } catch (error) {
      // Later errors say only that the transaction is aborted.
      this.firstError ??= error;
      throw this.firstError;
    }
  }

  async endTransaction(command: 'commit' | 'rollback'): Promise<void> {
    const result = this.runStatement(command);
    this.hasEnded = true;
    await result;
    // PostgreSQL answers the commit of an aborted transaction with a rollback.
    if (this.firstError) {
      throw this.firstError;
    }
  }

  /** A failed connection is closed: its prepared statements may be outdated. */
  releaseClient(): void {
    this.client.release(this.firstError !== undefined);
  }
}

function createQueryBuilder(connection: TransactionConnection): Kysely<Tables> {
  // Omits the overload of `query` for cursors, which cannot be pipelined.
  const client = {
    query: (text: string, values: unknown[]) =>
      connection.runStatement(text, values),
    release() {},
  } as unknown as PostgresPoolClient;
  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: async () => client, end: async () => {} },
    }),
  });
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: TransactionOperation<Result>,
): Promise<Result> {
  const connection = new TransactionConnection(await pool.connect());
  try {
    const [, result] = await Promise.all([
      connection.runStatement('begin'),
      operation(createQueryBuilder(connection)),
    ]);
    await connection.endTransaction('commit');
    return result;
  } catch (error) {
    // If the rollback fails too, closing the connection has the same effect.
    await connection.endTransaction('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.releaseClient();
  }
}
