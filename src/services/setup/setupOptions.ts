import type { Catalog } from '@wardtally/domain';
import type { SelectOption } from '../../types/display';

export function getDepartmentName(
  catalog: Catalog | undefined,
  departmentId: string,
): string {
  const department = catalog?.departments.find(({ id }) => id === departmentId);
  return department?.name ?? 'Unknown department';
}

/** Omits retired departments, except the one that is already selected. */
export function listDepartmentOptions(
  catalog: Catalog,
  selectedId?: string,
): SelectOption[] {
  return catalog.departments
    .filter(({ id, retired }) => !retired || id === selectedId)
    .map(({ id, name, retired }) => ({
      value: id,
      label: name,
      description: retired ? 'Retired' : undefined,
    }));
}

/** Returns an empty string unless there is only one department to choose. */
export function getDefaultDepartmentId(catalog: Catalog): string {
  const options = listDepartmentOptions(catalog);
  return options.length === 1 ? options[0].value : '';
}

/** Omits retired locations, except those among `savedIds`. */
export function listProcedureLocationOptions(
  catalog: Catalog,
  savedIds: readonly string[] = [],
): SelectOption[] {
  return catalog.locations
    .filter(({ id, retired }) => !retired || savedIds.includes(id))
    .map(({ id, name, departmentId, retired }) => ({
      value: id,
      label: name,
      description: retired
        ? 'Retired'
        : getDepartmentName(catalog, departmentId),
    }));
}
