import { MINUTE_MS, type Catalog, type Person } from '@wardtally/domain';
import type { SelectOption } from '../types/display';

export const CATALOG_QUERY_KEY = ['catalog'];
export const CATALOG_STALE_TIME_MS = MINUTE_MS;

export function getLocationName(
  catalog: Catalog | undefined,
  locationId: string,
): string {
  const location = catalog?.locations.find(({ id }) => id === locationId);
  return location?.name ?? 'Unknown location';
}

/** Omits retired locations, except the one that is already selected. */
export function listLocationOptions(
  catalog: Catalog,
  selectedId?: string,
): SelectOption[] {
  return catalog.locations
    .filter(location => !location.retired || location.id === selectedId)
    .map(location => ({
      value: location.id,
      label: location.name,
      description: catalog.departments.find(
        ({ id }) => id === location.departmentId,
      )?.name,
    }));
}

export function toPersonOption({ id, fullName }: Person): SelectOption {
  return { value: id, label: fullName };
}
