import {
  createNotFoundError,
  sortByEpaCode,
  type Epa,
  type EpaVersion,
  type NewEpa,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function listEpas(
  database: Queryable,
  programId: string,
): Promise<Epa[]> {
  const epas = await database
    .selectFrom('epas')
    .select(['id', 'code', 'title', 'levels', 'retired', 'version'])
    .where('programId', '=', programId)
    .execute();
  return sortByEpaCode(epas);
}

/** Serializes the edits of a program's coordinators until the transaction ends. */
export async function listEpasForUpdate(
  transaction: Queryable,
  programId: string,
): Promise<Epa[]> {
  await transaction
    .selectFrom('programs')
    .select('id')
    .where('id', '=', programId)
    .forNoKeyUpdate()
    .execute();
  return listEpas(transaction, programId);
}

/**
 * `version` defaults to the latest. Includes retired EPAs, which a queued write
 * may still refer to.
 */
export function getEpaVersion(
  database: Queryable,
  programId: string,
  epaId: string,
  version?: number,
): Promise<EpaVersion> {
  return database
    .selectFrom('epas')
    .innerJoin('epa_versions as versions', 'versions.epaId', 'epas.id')
    .select([
      'epas.id',
      'versions.version',
      'versions.code',
      'versions.title',
      'versions.levels',
    ])
    .where('epas.programId', '=', programId)
    .where('epas.id', '=', epaId)
    .where(eb => eb('versions.version', '=', version ?? eb.ref('epas.version')))
    .executeTakeFirstOrThrow(() => createNotFoundError('activity'));
}

async function insertEpaVersion(
  database: Queryable,
  { id, version, code, title, levels }: Epa,
): Promise<void> {
  await database
    .insertInto('epa_versions')
    .values({ epaId: id, version, code, title, levels })
    .execute();
}

export async function insertEpa(
  database: Queryable,
  programId: string,
  input: NewEpa,
): Promise<Epa> {
  const epa = { ...input, retired: false, version: 1 };
  await database
    .insertInto('epas')
    .values({ ...epa, programId })
    .execute();
  await insertEpaVersion(database, epa);
  return epa;
}

export async function updateEpa(database: Queryable, epa: Epa): Promise<void> {
  const { id, ...values } = epa;
  await database.updateTable('epas').set(values).where('id', '=', id).execute();
  await insertEpaVersion(database, epa);
}
