import {
  assertCatalogEntryActive,
  assertDepartmentRetirable,
  getRecordById,
  type CatalogEntry,
  type Department,
  type DepartmentFields,
  type Location,
  type LocationFields,
  type Procedure,
  type ProcedureFields,
} from '@wardtally/domain';
import type { Queryable } from '../../db/database';
import {
  getDepartment,
  getLocation,
  listDepartments,
  listLocations,
} from '../catalog/catalog.queries';
import { countActiveMembers } from '../members/memberships.queries';
import {
  listProcedures,
  lockProcedure,
} from '../procedures/procedures.queries';
import {
  upsertDepartment,
  upsertLocation,
  upsertProcedure,
} from './catalog-entries.queries';

/** What differs between saving a department, a location and a procedure. */
export interface CatalogEntryKind<Entry extends CatalogEntry, Fields> {
  label: 'department' | 'location' | 'procedure';
  auditFields: readonly (keyof Entry & string)[];
  /** `before` is undefined for a new entry. The result keeps its version. */
  buildEntry(
    ids: { id: string; programId: string },
    fields: Fields,
    before?: Entry,
  ): Entry;
  validateEntry(
    database: Queryable,
    programId: string,
    after: Entry,
    before?: Entry,
  ): Promise<void>;
  listEntries(database: Queryable, programId: string): Promise<Entry[]>;
  getEntry(
    transaction: Queryable,
    programId: string,
    id: string,
  ): Promise<Entry>;
  upsertEntry(
    transaction: Queryable,
    programId: string,
    entry: Entry,
  ): Promise<void>;
}

export const DEPARTMENT_KIND: CatalogEntryKind<Department, DepartmentFields> = {
  label: 'department',
  auditFields: ['name', 'retired'],
  buildEntry: (ids, fields, before) => ({
    ...ids,
    version: 1,
    ...before,
    ...fields,
  }),
  async validateEntry(database, programId, department) {
    if (!department.retired) {
      return;
    }
    const locations = await listLocations(database, programId);
    assertDepartmentRetirable(department, {
      memberCount: await countActiveMembers(database, programId, {
        homeDepartmentId: department.id,
      }),
      locationCount: locations.filter(
        ({ departmentId, retired }) =>
          departmentId === department.id && !retired,
      ).length,
    });
  },
  listEntries: listDepartments,
  getEntry: getDepartment,
  upsertEntry: upsertDepartment,
};

export const LOCATION_KIND: CatalogEntryKind<Location, LocationFields> = {
  label: 'location',
  auditFields: ['name', 'departmentId', 'retired'],
  buildEntry: ({ id }, fields, before) => ({
    id,
    version: 1,
    ...before,
    ...fields,
  }),
  async validateEntry(database, programId, { departmentId, retired }) {
    const department = await getDepartment(database, programId, departmentId);
    if (!retired) {
      assertCatalogEntryActive(department, 'department');
    }
  },
  listEntries: listLocations,
  getEntry: getLocation,
  upsertEntry: upsertLocation,
};

export const PROCEDURE_KIND: CatalogEntryKind<Procedure, ProcedureFields> = {
  label: 'procedure',
  auditFields: ['name', 'locationIds', 'retired'],
  buildEntry: ({ id }, fields, before) => ({
    id,
    version: 1,
    target: 0,
    supervision: 'direct',
    ...before,
    ...fields,
    locationIds: [...new Set(fields.locationIds)].sort(),
  }),
  async validateEntry(database, programId, after, before) {
    const locations = await listLocations(database, programId);
    const addedIds = after.locationIds.filter(
      id => !before?.locationIds.includes(id),
    );
    for (const id of addedIds) {
      assertCatalogEntryActive(
        getRecordById(locations, id, 'location'),
        'location',
      );
    }
  },
  listEntries: listProcedures,
  // A change of target raises the version without the program's set-up lock.
  getEntry: lockProcedure,
  upsertEntry: upsertProcedure,
};
