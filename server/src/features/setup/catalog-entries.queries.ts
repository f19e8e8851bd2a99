import {
  createNotFoundError,
  type Department,
  type Location,
  type Procedure,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';

export async function upsertDepartment(
  database: Queryable,
  programId: string,
  department: Department,
): Promise<void> {
  await database
    .insertInto('departments')
    .values(department)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(department)
        .where('departments.programId', '=', programId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('department'));
}

export async function upsertLocation(
  database: Queryable,
  programId: string,
  location: Location,
): Promise<void> {
  await database
    .insertInto('locations')
    .values({ ...location, programId })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(location)
        .where('locations.programId', '=', programId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('location'));
}

export async function upsertProcedure(
  transaction: Queryable,
  programId: string,
  { id, name, retired, version, locationIds }: Procedure,
): Promise<void> {
  await transaction
    .insertInto('procedures')
    .values({ id, programId, name, retired, version })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ name, retired, version })
        .where('procedures.programId', '=', programId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('procedure'));
  await transaction
    .deleteFrom('procedure_locations')
    .where('procedureId', '=', id)
    .execute();
  await transaction
    .insertInto('procedure_locations')
    .values(locationIds.map(locationId => ({ procedureId: id, locationId })))
    .execute();
}
