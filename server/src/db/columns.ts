import { sql, type ColumnType, type Expression, type SqlBool } from 'kysely';

/** Written with JSON.stringify, because pg encodes a JS array as a SQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

/** Like `in`, but takes one parameter and accepts an empty list. */
export function matchAnyId(
  column: string,
  ids: readonly string[] | Expression<readonly string[]>,
): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
