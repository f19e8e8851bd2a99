import type { Membership, MembershipStatus } from '@wardtally/domain';
import type { Api } from '../api';
import { CATALOG_QUERY_KEY } from '../catalog';

// Under the catalog's key, so that any change to the catalog refetches them.
export const SETUP_STATUS_QUERY_KEY = [...CATALOG_QUERY_KEY, 'setupStatus'];
export const MEMBERSHIPS_QUERY_KEY = [...CATALOG_QUERY_KEY, 'memberships'];
export const WAITING_WORK_QUERY_KEY = [...CATALOG_QUERY_KEY, 'waitingWork'];

/** Loads every page, so that the list can be searched on the device. */
export async function fetchMemberships(
  api: Api,
  status: MembershipStatus,
): Promise<Membership[]> {
  const memberships: Membership[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.setup.listMemberships({ status, cursor });
    memberships.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return memberships;
}
