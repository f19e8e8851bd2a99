import type { SupervisionOverride } from '@wardtally/domain';
import type { Queryable } from '../../../db/database';

export function listSupervisionOverrides(
  database: Queryable,
  userId: string,
): Promise<SupervisionOverride[]> {
  return database
    .selectFrom('supervision_overrides')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
}

export async function upsertSupervisionOverride(
  database: Queryable,
  override: SupervisionOverride,
): Promise<void> {
  await database
    .insertInto('supervision_overrides')
    .values(override)
    .onConflict(conflict =>
      conflict.columns(['userId', 'procedureId']).doUpdateSet(override),
    )
    .execute();
}
