import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { LoadState } from '../types/loadState';

export interface ApiQuery<Data> extends LoadState {
  data: Data | undefined;
}

/** Shows the cached response at once and refetches it in the background. */
export function useApiQuery<Data>(
  options: UseQueryOptions<Data>,
): ApiQuery<Data> {
  const { data, error, refetch } = useQuery(options);
  return { data, hasData: data !== undefined, error, reload: refetch };
}

export function combineLoadStates(...states: LoadState[]): LoadState {
  return {
    hasData: states.every(state => state.hasData),
    error: states.find(state => state.error)?.error ?? null,
    reload: () => Promise.all(states.map(state => state.reload())),
    loadMore: states.find(state => state.loadMore)?.loadMore,
    isLoadingMore: states.some(state => state.isLoadingMore),
  };
}
