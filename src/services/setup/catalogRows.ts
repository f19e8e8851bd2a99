import {
  formatCount,
  type Catalog,
  type CatalogEntry,
  type Location,
} from '@wardtally/domain';
import { getDepartmentName } from './setupOptions';

const MAX_LISTED_LOCATIONS = 3;

export interface CatalogRow extends CatalogEntry {
  description: string;
}

function describeActiveLocations(locations: readonly Location[]): string {
  const names = locations
    .filter(({ retired }) => !retired)
    .map(({ name }) => name);
  if (names.length === 0) {
    return 'No locations';
  }
  return names.length <= MAX_LISTED_LOCATIONS
    ? names.join(', ')
    : formatCount(names.length, 'location');
}

export function listDepartmentRows({
  departments,
  locations,
}: Catalog): CatalogRow[] {
  return departments.map(department => ({
    ...department,
    description: describeActiveLocations(
      locations.filter(({ departmentId }) => departmentId === department.id),
    ),
  }));
}

export function listLocationRows(catalog: Catalog): CatalogRow[] {
  return catalog.locations.map(location => ({
    ...location,
    description: getDepartmentName(catalog, location.departmentId),
  }));
}

export function listProcedureRows({
  procedures,
  locations,
}: Catalog): CatalogRow[] {
  return procedures.map(procedure => ({
    ...procedure,
    description: describeActiveLocations(
      locations.filter(({ id }) => procedure.locationIds.includes(id)),
    ),
  }));
}
