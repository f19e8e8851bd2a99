import type { EvaluationCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { listActiveForms } from './forms.queries';

export async function loadEvaluationCatalog(
  database: Queryable,
  programId: string,
): Promise<EvaluationCatalog> {
  return { forms: await listActiveForms(database, programId) };
}
