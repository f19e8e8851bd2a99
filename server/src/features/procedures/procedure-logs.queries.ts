import {
  createNotFoundError,
  type LogField,
  type ProcedureLog,
  type ProcedureLogFilter,
  type ProcedureLogStatus,
  type User,
} from '@wardtally/domain';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

export type LogReader = Pick<User, 'id' | 'role' | 'programId'>;

interface LogPageRequest extends ProcedureLogFilter {
  sortKey?: [performedAt: string, id: string];
  limit: number;
}

/** Faculty read the logs that name them as the observer, and trainees their own. */
function scopeLogs(
  database: Queryable,
  reader: LogReader,
): SelectQueryBuilder<Tables, 'procedure_logs', object> {
  return database
    .selectFrom('procedure_logs')
    .where('programId', '=', reader.programId)
    .where(reader.role === 'faculty' ? 'observerId' : 'userId', '=', reader.id);
}

// Subqueries instead of joins, so that FOR UPDATE locks only the logs.
function selectLogs(
  database: Queryable,
  reader: LogReader,
): SelectQueryBuilder<Tables, 'procedure_logs', ProcedureLog> {
  return scopeLogs(database, reader).select([
    'id',
    'userId',
    'procedureId',
    'locationId',
    'departmentId',
    'observerId',
    'performedAt',
    'fields',
    'fieldsVersion',
    'status',
    'rejectReason',
    'version',
    'updatedAt',
    sql<string>`(
      select "fullName" from users where users.id = procedure_logs."userId"
    )`.as('traineeName'),
    sql<string>`(
      select "fullName" from users where users.id = procedure_logs."observerId"
    )`.as('observerName'),
    sql<LogField[]>`coalesce((
      select sets.fields from log_field_sets as sets
      where sets."programId" = procedure_logs."programId"
        and sets.version = procedure_logs."fieldsVersion"
    ), '[]')`.as('fieldDefinitions'),
  ]);
}

export function listLogsBefore(
  database: Queryable,
  reader: LogReader,
  { status, procedureId, departmentId, sortKey, limit }: LogPageRequest,
): Promise<ProcedureLog[]> {
  let query = selectLogs(database, reader)
    .where(eb => eb.and({ status, procedureId, departmentId }))
    .orderBy('performedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (sortKey) {
    query = query.where(eb =>
      eb(eb.refTuple('performedAt', 'id'), '<', eb.tuple(...sortKey)),
    );
  }
  return query.execute();
}

export async function countLogs(
  database: Queryable,
  reader: LogReader,
  status: ProcedureLogStatus,
): Promise<number> {
  const { count } = await scopeLogs(database, reader)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('status', '=', status)
    .executeTakeFirstOrThrow();
  return count;
}

export function getLog(
  database: Queryable,
  reader: LogReader,
  id: string,
): Promise<ProcedureLog> {
  return selectLogs(database, reader)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('log'));
}

/** A log has two writers, so the acting user's lock does not protect it. */
export function lockLogs(
  transaction: Queryable,
  reader: LogReader,
  ids: readonly string[],
): Promise<ProcedureLog[]> {
  return selectLogs(transaction, reader)
    .where(matchAnyId('id', ids))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function lockLog(
  transaction: Queryable,
  reader: LogReader,
  id: string,
): Promise<ProcedureLog> {
  const [log] = await lockLogs(transaction, reader, [id]);
  if (!log) {
    throw createNotFoundError('log');
  }
  return log;
}

function toMutableColumns(
  log: ProcedureLog,
): Omit<
  Insertable<Tables['procedure_logs']>,
  'id' | 'programId' | 'userId' | 'fieldsVersion'
> {
  return {
    procedureId: log.procedureId,
    locationId: log.locationId,
    departmentId: log.departmentId,
    observerId: log.observerId,
    performedAt: log.performedAt,
    fields: JSON.stringify(log.fields),
    status: log.status,
    rejectReason: log.rejectReason,
    version: log.version,
    updatedAt: log.updatedAt,
  };
}

export async function insertLog(
  database: Queryable,
  programId: string,
  log: ProcedureLog,
): Promise<void> {
  const { id, userId, fieldsVersion } = log;
  await database
    .insertInto('procedure_logs')
    .values({ id, programId, userId, fieldsVersion, ...toMutableColumns(log) })
    .execute();
}

export async function updateLog(
  database: Queryable,
  log: ProcedureLog,
): Promise<void> {
  await database
    .updateTable('procedure_logs')
    .set(toMutableColumns(log))
    .where('id', '=', log.id)
    .execute();
}
