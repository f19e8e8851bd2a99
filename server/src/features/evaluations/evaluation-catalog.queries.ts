import type { EvaluationCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function loadEvaluationCatalog(
  _database: Queryable,
  _programId: string,
): Promise<EvaluationCatalog> {
  return {};
}
