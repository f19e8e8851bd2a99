import { hash } from 'node:crypto';
import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type RawBuilder,
} from 'kysely';
import type { Queryable } from './database';

/** Returns a placeholder for the value that each execution passes as `name`. */
type Bind<Values> = <Name extends keyof Values>(
  name: Name,
) => Expression<Values[Name]>;

type PreparedQuery<Values, Row> = (
  database: Queryable,
  values: Values,
) => Promise<Row[]>;

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

const statementNames = new Map<string, string>();

/** Returns undefined unless `text` is the SQL of a prepared query. */
export function getStatementName(text: string): string | undefined {
  return statementNames.get(text);
}

/**
 * For the few queries that run on every save. The SQL is built once, and in a
 * transaction PostgreSQL parses it once for each connection. Name the selected
 * columns: a prepared `select *` fails after a migration adds one.
 */
export function prepareQuery<Values, Row = unknown>(
  buildQuery: (
    database: Queryable,
    bind: Bind<Values>,
  ) => Compilable<Row> | RawBuilder<Row>,
): PreparedQuery<Values, Row> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    if (!query) {
      query = buildQuery(
        database,
        name => sql`${new Placeholder<Values>(name)}`,
      ).compile(database);
      statementNames.set(query.sql, hash('sha1', query.sql));
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder
        ? values[parameter.name as keyof Values]
        : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
