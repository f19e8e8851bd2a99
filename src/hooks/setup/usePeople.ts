import {
  matchesSearch,
  type Membership,
  type MembershipStatus,
} from '@wardtally/domain';
import { useMemo, useState } from 'react';
import { getDepartmentName } from '../../services/setup/setupOptions';
import {
  fetchMemberships,
  MEMBERSHIPS_QUERY_KEY,
} from '../../services/setup/setupQueries';
import type { LoadState } from '../../types/loadState';
import { ROLE_LABELS } from '../../types/roles';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import { useCatalog } from '../useCatalog';
import { useSession } from '../useSession';

export interface MemberRow extends Membership {
  description: string;
}

export interface PeopleList {
  loadState: LoadState;
  rows: MemberRow[];
  status: MembershipStatus;
  setStatus(status: MembershipStatus): void;
  query: string;
  setQuery(query: string): void;
}

export function usePeople(): PeopleList {
  const { api } = useSession();
  const [status, setStatus] = useState<MembershipStatus>('active');
  const [query, setQuery] = useState('');
  const catalog = useCatalog();
  const memberships = useApiQuery({
    queryKey: [...MEMBERSHIPS_QUERY_KEY, status],
    queryFn: () => fetchMemberships(api, status),
  });
  const allRows = useMemo(
    () =>
      (memberships.data ?? []).map(member => ({
        ...member,
        description: `${ROLE_LABELS[member.role]} · ${getDepartmentName(catalog.data, member.homeDepartmentId)}`,
      })),
    [memberships.data, catalog.data],
  );

  return {
    loadState: combineLoadStates(memberships, catalog),
    rows: allRows.filter(({ fullName, email, description }) =>
      matchesSearch(`${fullName} ${email} ${description}`, query),
    ),
    status,
    setStatus,
    query,
    setQuery,
  };
}
