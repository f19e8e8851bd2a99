import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The database or one of its transactions: the first parameter of every query. */
export type Queryable = Kysely<Tables>;

export class Database extends Kysely<Tables> {
  constructor(pool: Pool) {
    super({ dialect: new PostgresDialect({ pool }) });
  }
}

/** Rows are read in the API's formats, so that they need no mapping. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, value => value);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, value =>
    new Date(value).toISOString(),
  );
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(types.builtins.NUMERIC, Number);
  return parsers;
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
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}
