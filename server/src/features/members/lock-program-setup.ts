import { ApiError, isActiveCoordinator, type User } from '@wardtally/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../db/database';
import { getMembership } from './memberships.queries';

/**
 * Serializes changes to a program's people and catalog, whose rules span rows.
 * Checks `coordinator` again, because the previous holder may have removed them.
 */
export async function lockProgramSetup(
  transaction: Queryable,
  coordinator: Pick<User, 'id' | 'programId'>,
): Promise<void> {
  const { id, programId } = coordinator;
  const lockName = `program-setup:${programId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
  if (!isActiveCoordinator(await getMembership(transaction, programId, id))) {
    throw new ApiError(
      403,
      'forbidden',
      'You are no longer a coordinator of this program.',
    );
  }
}
