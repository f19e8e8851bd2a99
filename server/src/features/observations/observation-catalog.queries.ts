import type { ObservationCatalog } from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function loadObservationCatalog(
  _database: Queryable,
  _programId: string,
): Promise<ObservationCatalog> {
  return {};
}
