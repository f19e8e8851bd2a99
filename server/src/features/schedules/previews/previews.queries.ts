import { ApiError, DAY_MS, type ScheduleDraft } from '@wardtally/domain';
import type { Queryable } from '../../../db/database';

const PREVIEW_LIFETIME_MS = DAY_MS;

/** Returns the id of the new preview. */
export async function insertDraft(
  transaction: Queryable,
  programId: string,
  draft: ScheduleDraft,
  now: Date,
): Promise<string> {
  const { id } = await transaction
    .insertInto('schedule_previews')
    .values({
      programId,
      draft: JSON.stringify(draft),
      expiresAt: new Date(now.getTime() + PREVIEW_LIFETIME_MS).toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Inside a transaction, the draft stays locked until that ends. */
export async function getDraft(
  database: Queryable,
  programId: string,
  id: string,
  now: Date,
): Promise<ScheduleDraft> {
  const { draft } = await database
    .selectFrom('schedule_previews')
    .select('draft')
    .where('programId', '=', programId)
    .where('id', '=', id)
    .where('expiresAt', '>', now.toISOString())
    .forUpdate()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          404,
          'not_found',
          'This preview has expired or was already published. Go back and preview the shifts again.',
        ),
    );
  return draft;
}

export async function updateDraft(
  transaction: Queryable,
  id: string,
  draft: ScheduleDraft,
): Promise<void> {
  await transaction
    .updateTable('schedule_previews')
    .set({ draft: JSON.stringify(draft) })
    .where('id', '=', id)
    .execute();
}

export async function deleteDraft(
  transaction: Queryable,
  id: string,
): Promise<void> {
  await transaction
    .deleteFrom('schedule_previews')
    .where('id', '=', id)
    .execute();
}

export async function deleteExpiredDrafts(
  transaction: Queryable,
  programId: string,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom('schedule_previews')
    .where('programId', '=', programId)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
}
