import type { ProcedureCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { getLogFieldSet } from './log-fields.queries';
import { listProcedures } from './procedures.queries';

export async function loadProcedureCatalog(
  database: Queryable,
  programId: string,
): Promise<ProcedureCatalog> {
  const [procedures, fieldSet] = await Promise.all([
    listProcedures(database, programId),
    getLogFieldSet(database, programId),
  ]);
  return {
    procedures,
    requiredLogFields: fieldSet.fields,
    logFieldsVersion: fieldSet.version,
  };
}
