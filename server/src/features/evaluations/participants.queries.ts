import {
  EVALUATION_ROLES,
  type EvaluationPair,
  type EvaluationParticipant,
  type Person,
  type Role,
} from '@wardtally/domain';
import type { SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../db/columns';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { Reader } from './evaluation-reads.queries';

/** Returns the people named in `pairs` who were active at `instant`. */
export function listParticipants(
  database: Queryable,
  programId: string,
  pairs: readonly EvaluationPair[],
  instant: string,
): Promise<EvaluationParticipant[]> {
  const ids = pairs.flatMap(pair => [pair.evaluatorId, pair.subjectId]);
  return database
    .selectFrom('users')
    .select(['id', 'fullName', 'role'])
    .where('programId', '=', programId)
    .where('role', 'in', EVALUATION_ROLES)
    .where(matchAnyId('id', [...new Set(ids)]))
    .where(eb =>
      eb('deactivatedAt', 'is', null).or('deactivatedAt', '>', instant),
    )
    .execute();
}

function selectActiveNames(
  database: Queryable,
  programId: string,
  role: Role,
): SelectQueryBuilder<Tables, 'users', Person> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where(eb => eb.and({ programId, role }))
    .where('deactivatedAt', 'is', null)
    .orderBy('fullName');
}

export function listActiveNames(
  database: Queryable,
  programId: string,
  role: Role,
): Promise<Person[]> {
  return selectActiveNames(database, programId, role).execute();
}

/**
 * Returns the trainees that `faculty` has worked with. Evaluations of `faculty`
 * must not count, because the list would then name their authors.
 */
export function listKnownTrainees(
  database: Queryable,
  faculty: Reader,
  role: Role,
): Promise<Person[]> {
  return selectActiveNames(database, faculty.programId, role)
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(
          selectFrom('evaluations')
            .where('evaluatorId', '=', faculty.id)
            .whereRef('subjectId', '=', 'users.id'),
        ),
        exists(
          selectFrom('procedure_logs')
            .where('observerId', '=', faculty.id)
            .whereRef('userId', '=', 'users.id'),
        ),
        exists(
          selectFrom('observations')
            .where('supervisorId', '=', faculty.id)
            .whereRef('traineeId', '=', 'users.id'),
        ),
      ]),
    )
    .execute();
}
