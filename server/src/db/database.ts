import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Tables } from './tables';
import { runTransaction, type TransactionOperation } from './transaction';
import { createTypeParsers } from './type-parsers';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The database or one of its transactions: the first parameter of every query. */
export type Queryable = Kysely<Tables>;

export class Database extends Kysely<Tables> {
  constructor(private readonly pool: Pool) {
    super({ dialect: new PostgresDialect({ pool }) });
  }

  /**
   * Statements that `operation` starts together, as with Promise.all, share a
   * round trip and run in the order in which they were started.
   */
  runTransaction<Result>(
    operation: TransactionOperation<Result>,
  ): Promise<Result> {
    return runTransaction(this.pool, operation);
  }
}

/**
 * An 'error' event without a listener terminates the process. The pool drops
 * the connection, and any query that was using it rejects.
 */
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    pipeline: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}
