import {
  createNotFoundError,
  type Observation,
  type ObservationQuery,
  type User,
} from '@wardtally/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Queryable } from '../../db/database';
import type { Tables } from '../../db/tables';

type Reader = Pick<User, 'id' | 'role' | 'programId'>;

type ObservationSelect = SelectQueryBuilder<
  Tables,
  'observations' | 'users' | 'epa_versions',
  Observation
>;

interface ObservationPageRequest extends Omit<ObservationQuery, 'cursor'> {
  now: Date;
  sortKey?: [observedAt: string, id: string];
  limit: number;
}

export interface LinkSupervisor {
  id: string;
  programTimeZone: string;
}

function selectObservations(database: Queryable): ObservationSelect {
  return database
    .selectFrom('observations')
    .innerJoin('users', 'users.id', 'observations.traineeId')
    .innerJoin('epa_versions', join =>
      join
        .onRef('epa_versions.epaId', '=', 'observations.epaId')
        .onRef('epa_versions.version', '=', 'observations.epaVersion'),
    )
    .select([
      'observations.id',
      'traineeId',
      'users.fullName as traineeName',
      'observations.epaId',
      'epaVersion',
      'epa_versions.code as epaCode',
      'epa_versions.title as epaTitle',
      'epa_versions.levels',
      'supervisorId',
      'supervisorName',
      'mode',
      'status',
      'level',
      'comment',
      'attested',
      'observedAt',
      'receivedAt',
      'expiresAt',
      'completedAt',
      'disputedAt',
      'observations.version',
    ]);
}

function selectReadableObservations(
  database: Queryable,
  reader: Reader,
): ObservationSelect {
  const query = selectObservations(database);
  switch (reader.role) {
    case 'coordinator':
      return query.where('observations.programId', '=', reader.programId);
    case 'faculty':
      return query.where('supervisorId', '=', reader.id);
    default:
      return query.where('traineeId', '=', reader.id);
  }
}

/** Lists what `reader` may read, newest first. */
export function listObservationsBefore(
  database: Queryable,
  reader: Reader,
  { filter, traineeId, now, sortKey, limit }: ObservationPageRequest,
): Promise<Observation[]> {
  let query = selectReadableObservations(database, reader)
    .orderBy('observedAt', 'desc')
    .orderBy('observations.id', 'desc')
    .limit(limit);
  if (filter) {
    query = query.where(eb => {
      const isOpen = eb.and([
        eb('status', '=', 'requested'),
        eb('expiresAt', '>', now.toISOString()),
      ]);
      return filter === 'open' ? isOpen : eb.not(isOpen);
    });
  }
  if (traineeId) {
    query = query.where('traineeId', '=', traineeId);
  }
  if (sortKey) {
    query = query.where(eb =>
      eb(
        eb.refTuple('observedAt', 'observations.id'),
        '<',
        eb.tuple(...sortKey),
      ),
    );
  }
  return query.execute();
}

export function getSupervisedObservation(
  database: Queryable,
  supervisorId: string,
  id: string,
): Promise<Observation> {
  return selectObservations(database)
    .where('supervisorId', '=', supervisorId)
    .where('observations.id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('observation'));
}

/** After a change of role, a supervisor can still dispute but no longer rate. */
export function findActiveSupervisor(
  database: Queryable,
  observationId: string,
): Promise<LinkSupervisor | undefined> {
  return database
    .selectFrom('observations')
    .innerJoin('users', 'users.id', 'observations.supervisorId')
    .innerJoin('programs', 'programs.id', 'observations.programId')
    .select(['users.id', 'programs.timeZone as programTimeZone'])
    .where('observations.id', '=', observationId)
    .where('users.deactivatedAt', 'is', null)
    .where(eb =>
      eb('users.role', '=', 'faculty').or(
        'observations.mode',
        '=',
        'on_device',
      ),
    )
    .executeTakeFirst();
}

export async function insertObservation(
  database: Queryable,
  programId: string,
  observation: Observation,
): Promise<void> {
  await database
    .insertInto('observations')
    .values({
      id: observation.id,
      programId,
      traineeId: observation.traineeId,
      epaId: observation.epaId,
      epaVersion: observation.epaVersion,
      supervisorId: observation.supervisorId,
      supervisorName: observation.supervisorName,
      mode: observation.mode,
      status: observation.status,
      level: observation.level,
      comment: observation.comment,
      attested: observation.attested,
      observedAt: observation.observedAt,
      receivedAt: observation.receivedAt,
      expiresAt: observation.expiresAt,
      completedAt: observation.completedAt,
      disputedAt: observation.disputedAt,
      version: observation.version,
    })
    .execute();
}

export async function updateObservation(
  database: Queryable,
  {
    id,
    status,
    level,
    comment,
    attested,
    completedAt,
    disputedAt,
    version,
  }: Observation,
): Promise<void> {
  await database
    .updateTable('observations')
    .set({ status, level, comment, attested, completedAt, disputedAt, version })
    .where('id', '=', id)
    .execute();
}
