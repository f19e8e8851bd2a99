import { randomUUID } from 'node:crypto';
import type { Evaluation, EvaluationRelease } from '@wardtally/domain';
import { sql, type SqlBool } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import type { Reader } from './evaluation-reads.queries';

// The predicate of a partial index, which "released is false" would not match.
const IS_UNRELEASED = sql<SqlBool>`audience = 'faculty' and status = 'completed' and not released`;

interface ReleasePageRequest {
  subjectId?: string;
  previousId?: string;
  limit: number;
}

interface NewRelease extends Pick<
  EvaluationRelease,
  'subjectId' | 'formName' | 'questions'
> {
  programId: string;
}

/** Newest first. */
export function listReleasesAfter(
  database: Queryable,
  reader: Reader,
  { subjectId, previousId, limit }: ReleasePageRequest,
): Promise<EvaluationRelease[]> {
  let query = database
    .selectFrom('evaluation_releases as releases')
    .innerJoin('users', 'users.id', 'subjectId')
    .select([
      'releases.id',
      'subjectId',
      'fullName as subjectName',
      'formName',
      'sequence',
      'questions',
    ])
    .where('releases.programId', '=', reader.programId)
    .orderBy('position', 'desc')
    .limit(limit);
  if (reader.role !== 'coordinator') {
    query = query.where('subjectId', '=', reader.id);
  }
  if (subjectId) {
    query = query.where('subjectId', '=', subjectId);
  }
  if (previousId) {
    query = query.where(
      'position',
      '<',
      database
        .selectFrom('evaluation_releases')
        .select('position')
        .where('id', '=', previousId),
    );
  }
  return query.execute();
}

/** Not the subject's user lock, which their own writes take in the opposite order. */
export async function lockPools(
  transaction: Queryable,
  subjectId: string,
): Promise<void> {
  const lockName = `evaluation-pools:${subjectId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
}

/** Returns each author's oldest unreleased answers to one question set. */
export function listUnreleasedResponses(
  database: Queryable,
  { subjectId, questionSetId }: Evaluation,
): Promise<Pick<Evaluation, 'id' | 'answers'>[]> {
  return database
    .selectFrom('evaluations')
    .distinctOn('evaluatorId')
    .select(['id', 'answers'])
    .where(eb => eb.and({ subjectId, questionSetId }))
    .where(IS_UNRELEASED)
    .orderBy('evaluatorId')
    .orderBy('completedAt')
    .execute();
}

export async function insertRelease(
  transaction: Queryable,
  release: NewRelease,
  evaluationIds: readonly string[],
): Promise<void> {
  await transaction
    .insertInto('evaluation_releases')
    .values({
      ...release,
      id: randomUUID(),
      questions: JSON.stringify(release.questions),
      sequence: sql`(
        select coalesce(max(sequence), 0) + 1 from evaluation_releases
        where "subjectId" = ${release.subjectId}
      )`,
    })
    .execute();
  await transaction
    .updateTable('evaluations')
    .set({ released: true })
    .where(matchAnyId('id', evaluationIds))
    .execute();
}
