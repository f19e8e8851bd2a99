import type { Queryable } from '../../db/database';

export async function isOptionalSetupSkipped(
  database: Queryable,
  programId: string,
): Promise<boolean> {
  const { optionalSetupSkipped } = await database
    .selectFrom('programs')
    .select('optionalSetupSkipped')
    .where('id', '=', programId)
    .executeTakeFirstOrThrow();
  return optionalSetupSkipped;
}

export async function markOptionalSetupSkipped(
  database: Queryable,
  programId: string,
): Promise<void> {
  await database
    .updateTable('programs')
    .set({ optionalSetupSkipped: true })
    .where('id', '=', programId)
    .execute();
}
