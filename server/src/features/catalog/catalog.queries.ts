import {
  createNotFoundError,
  type Department,
  type Location,
  type Person,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import { prepareQuery } from '../../db/prepared-query';

const ENTRY_COLUMNS = ['id', 'name', 'retired', 'version'] as const;
const DEPARTMENT_COLUMNS = [...ENTRY_COLUMNS, 'programId'] as const;
const LOCATION_COLUMNS = [...ENTRY_COLUMNS, 'departmentId'] as const;

export function listDepartments(
  database: Queryable,
  programId: string,
): Promise<Department[]> {
  return database
    .selectFrom('departments')
    .select(DEPARTMENT_COLUMNS)
    .where('programId', '=', programId)
    .orderBy('name')
    .execute();
}

export function getDepartment(
  database: Queryable,
  programId: string,
  departmentId: string,
): Promise<Department> {
  return database
    .selectFrom('departments')
    .select(DEPARTMENT_COLUMNS)
    .where('programId', '=', programId)
    .where('id', '=', departmentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('department'));
}

export function listLocations(
  database: Queryable,
  programId: string,
): Promise<Location[]> {
  return database
    .selectFrom('locations')
    .select(LOCATION_COLUMNS)
    .where('programId', '=', programId)
    .orderBy('name')
    .execute();
}

const selectLocation = prepareQuery<
  { programId: string; locationId: string },
  Location
>((database, bind) =>
  database
    .selectFrom('locations')
    .select(LOCATION_COLUMNS)
    .where('programId', '=', bind('programId'))
    .where('id', '=', bind('locationId')),
);

/** Includes retired locations, which a queued write may still refer to. */
export async function getLocation(
  database: Queryable,
  programId: string,
  locationId: string,
): Promise<Location> {
  const [location] = await selectLocation(database, { programId, locationId });
  if (!location) {
    throw createNotFoundError('location');
  }
  return location;
}

export function listFaculty(
  database: Queryable,
  programId: string,
): Promise<Person[]> {
  return database
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where('programId', '=', programId)
    .where('role', '=', 'faculty')
    .where('deactivatedAt', 'is', null)
    .orderBy('fullName')
    .execute();
}
