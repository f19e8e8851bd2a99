import type { ObservationCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { listEpas } from './epas.queries';

export async function loadObservationCatalog(
  database: Queryable,
  programId: string,
): Promise<ObservationCatalog> {
  return { epas: await listEpas(database, programId) };
}
