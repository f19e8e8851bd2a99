import {
  applyLeaveChange,
  findCautions,
  getWindowRange,
  isViolationInRange,
  type Catalog,
  type Caution,
  type HourEntry,
  type Violation,
  type ViolationRecord,
} from '@wardtally/domain';
import { useMemo } from 'react';
import { buildPagedQuery } from '../../services/cache/pagedQuery';
import { changeLeaveKind } from '../../services/hours/dutyOutboxKinds';
import {
  ENTRIES_QUERY_KEY,
  fetchRecentEntries,
  LEAVE_QUERY_KEY,
  VIOLATIONS_QUERY_KEY,
} from '../../services/hours/hourQueries';
import {
  buildHourRows,
  projectEntries,
} from '../../services/hours/overlayEntries';
import { projectViolations } from '../../services/hours/overlayViolations';
import { isItemOfKind, listApplicableItems } from '../../services/outbox/items';
import type { HourRow } from '../../types/hours';
import type { LoadState } from '../../types/loadState';
import { combineLoadStates, useApiQuery } from '../useApiQuery';
import { useCatalog } from '../useCatalog';
import { useOutboxItems } from '../useOutboxItems';
import { usePagedQuery } from '../usePagedQuery';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

export interface HoursData {
  loadState: LoadState;
  today: string;
  catalog: Catalog | undefined;
  /** Recent entries with queued changes applied, in chronological order. */
  entries: HourEntry[];
  rows: HourRow[];
  violations: Violation[];
  storedViolations: ViolationRecord[];
  leaveDates: string[];
}

export function useHours(): HoursData {
  const { api, user } = useSession();
  const today = useToday();
  const items = useOutboxItems();
  const catalog = useCatalog();
  const enabled = user.role === 'gme';
  const entriesQuery = useApiQuery({
    queryKey: ENTRIES_QUERY_KEY,
    queryFn: () => fetchRecentEntries(api),
    enabled,
  });
  const violationsQuery = usePagedQuery({
    ...buildPagedQuery(VIOLATIONS_QUERY_KEY, api.hours.listViolations),
    enabled,
  });
  const leaveQuery = useApiQuery({
    queryKey: LEAVE_QUERY_KEY,
    queryFn: async () => (await api.hours.listLeaveDates()).items,
    enabled,
  });

  const leaveDates = useMemo(
    () =>
      listApplicableItems(items)
        .filter(item => isItemOfKind(item, changeLeaveKind))
        .reduce(
          (dates, item) => applyLeaveChange(dates, item.payload),
          leaveQuery.data ?? [],
        ),
    [items, leaveQuery.data],
  );

  const cachedEntries = entriesQuery.data;
  const storedViolations = violationsQuery.items;
  const overlay = useMemo(() => {
    const entries = projectEntries(cachedEntries ?? [], items, user.id);
    return {
      entries,
      rows: buildHourRows(cachedEntries ?? [], items, user.id),
      violations: projectViolations(storedViolations, entries, today),
    };
  }, [cachedEntries, storedViolations, items, user.id, today]);

  return {
    ...overlay,
    loadState: combineLoadStates(
      entriesQuery,
      violationsQuery,
      leaveQuery,
      catalog,
    ),
    today,
    catalog: catalog.data,
    storedViolations,
    leaveDates,
  };
}

/** Returns the cautions that touch the last 28 days. */
export function useRecentCautions({
  entries,
  leaveDates,
  today,
}: HoursData): Caution[] {
  return useMemo(
    () =>
      findCautions(entries, leaveDates).filter(caution =>
        isViolationInRange(caution, getWindowRange(today)),
      ),
    [entries, leaveDates, today],
  );
}
