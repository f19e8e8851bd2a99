import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  listPagedItems,
  type PagedQueryOptions,
} from '../services/cache/pagedQuery';
import type { LoadState } from '../types/loadState';

export interface PagedQuery<Item> extends LoadState {
  items: Item[];
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item> & { enabled?: boolean },
): PagedQuery<Item> {
  const query = useInfiniteQuery(options);
  const { data, error, refetch, isFetchingNextPage } = query;
  const items = useMemo(() => listPagedItems(data), [data]);

  function loadMore(): void {
    if (query.hasNextPage && !isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return {
    items,
    hasData: data !== undefined,
    error,
    reload: refetch,
    loadMore,
    isLoadingMore: isFetchingNextPage,
  };
}
