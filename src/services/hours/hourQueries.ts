import type { QueryClient } from '@tanstack/react-query';
import {
  addDays,
  getEditableRange,
  padByWindow,
  type DateRange,
  type HourEntry,
} from '@wardtally/domain';
import type { Api } from '../api';
import { fetchAllPages } from '../cache/pagedQuery';
import { getDeviceDate } from '../deviceTime';

export const HOURS_QUERY_KEY = ['hours'];
export const ENTRIES_QUERY_KEY = ['hours', 'entries'];
export const VIOLATIONS_QUERY_KEY = ['hours', 'violations'];
export const LEAVE_QUERY_KEY = ['hours', 'leave'];

/** The weeks of the chart; they include the recent range. */
export const CACHED_WEEK_COUNT = 8;

/** Returns the dates whose violations an edit made on `today` can affect. */
export function getRecentRange(today: string): DateRange {
  return padByWindow(getEditableRange(today));
}

export function fetchRecentEntries(api: Api): Promise<HourEntry[]> {
  const from = addDays(getDeviceDate(), 1 - 7 * CACHED_WEEK_COUNT);
  return fetchAllPages(({ cursor }) => api.hours.listEntries({ from, cursor }));
}

export function upsertCachedEntry(
  queryClient: QueryClient,
  entry: HourEntry,
): void {
  queryClient.setQueryData<HourEntry[]>(ENTRIES_QUERY_KEY, entries => {
    // The response to a repeated request can be older than the cached entry.
    const cachedEntry = entries?.find(({ id }) => id === entry.id);
    if (!entries || (cachedEntry && cachedEntry.version > entry.version)) {
      return entries;
    }
    return [...entries.filter(other => other !== cachedEntry), entry];
  });
}

export function removeCachedEntry(
  queryClient: QueryClient,
  entry: HourEntry,
): void {
  queryClient.setQueryData<HourEntry[]>(ENTRIES_QUERY_KEY, entries =>
    entries?.filter(({ id }) => id !== entry.id),
  );
}
