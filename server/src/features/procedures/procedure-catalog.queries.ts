import type { ProcedureCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function loadProcedureCatalog(
  _database: Queryable,
  _programId: string,
): Promise<ProcedureCatalog> {
  return {};
}
