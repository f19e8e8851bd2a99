// Inserts procedures and logs directly, for the sample data and for tests.
import { randomUUID } from 'node:crypto';
import type {
  LogFieldValues,
  ProcedureLogStatus,
  Supervision,
} from '@wardtally/domain';
import type { Queryable } from '../../server/src/db/database';
import { getLogFieldSet } from '../../server/src/features/procedures/log-fields.queries';
import type { ProgramRecord, UserRecord } from './records';

export interface ProcedureSpec {
  name: string;
  locations: string[];
  target: number;
  supervision?: Supervision;
  retired?: boolean;
}

export interface LogSpec {
  procedureId: string;
  location: string;
  observerId: string;
  performedAt: string;
  fields: LogFieldValues;
  status: ProcedureLogStatus;
  rejectReason?: string;
}

/** Returns the new ids by procedure name. */
export async function insertProcedures(
  database: Queryable,
  program: ProgramRecord,
  specs: readonly ProcedureSpec[],
): Promise<Record<string, string>> {
  const procedureIds: Record<string, string> = {};
  for (const { locations, ...columns } of specs) {
    const procedureId = randomUUID();
    procedureIds[columns.name] = procedureId;
    await database
      .insertInto('procedures')
      .values({ ...columns, id: procedureId, programId: program.id })
      .execute();
    await database
      .insertInto('procedure_locations')
      .values(
        locations.map(name => ({
          procedureId,
          locationId: program.locationIds[name],
        })),
      )
      .execute();
  }
  return procedureIds;
}

export async function insertProcedureLogs(
  database: Queryable,
  { id: userId, program }: UserRecord,
  specs: readonly LogSpec[],
): Promise<void> {
  const fieldSet = await getLogFieldSet(database, program.id);
  const rows = specs.map(({ location, fields, ...columns }) => ({
    ...columns,
    id: randomUUID(),
    programId: program.id,
    userId,
    locationId: program.locationIds[location],
    departmentId: database
      .selectFrom('locations')
      .select('departmentId')
      .where('id', '=', program.locationIds[location]),
    fields: JSON.stringify(fields),
    fieldsVersion: fieldSet.version,
    version: 1,
    updatedAt: columns.performedAt,
  }));
  await database.insertInto('procedure_logs').values(rows).execute();
}
