import {
  createNotFoundError,
  INITIAL_LOG_FIELD_SET,
  type LogFieldSet,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';

/** Returns the current definitions, unless `version` is given. */
export async function getLogFieldSet(
  database: Queryable,
  programId: string,
  version?: number,
): Promise<LogFieldSet> {
  if (version === INITIAL_LOG_FIELD_SET.version) {
    return INITIAL_LOG_FIELD_SET;
  }
  const query = database
    .selectFrom('log_field_sets')
    .select(['version', 'fields'])
    .where('programId', '=', programId);
  if (version !== undefined) {
    return query
      .where('version', '=', version)
      .executeTakeFirstOrThrow(() =>
        createNotFoundError('version of the log fields'),
      );
  }
  const latest = await query
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? INITIAL_LOG_FIELD_SET;
}

/** Locks the program's row, because version 0 has no row of its own to lock. */
export async function lockLogFieldSet(
  transaction: Queryable,
  programId: string,
): Promise<LogFieldSet> {
  await transaction
    .selectFrom('programs')
    .select('id')
    .where('id', '=', programId)
    .forNoKeyUpdate()
    .execute();
  return getLogFieldSet(transaction, programId);
}

export async function insertLogFieldSet(
  database: Queryable,
  programId: string,
  { version, fields }: LogFieldSet,
): Promise<void> {
  await database
    .insertInto('log_field_sets')
    .values({ programId, version, fields: JSON.stringify(fields) })
    .execute();
}
