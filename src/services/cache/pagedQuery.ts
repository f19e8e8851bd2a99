import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import type { Page, PageQuery } from '@wardtally/domain';

type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  queryFn(context: { pageParam: Cursor }): Promise<Page<Item>>;
  initialPageParam: Cursor;
  getNextPageParam(lastPage: Page<Item>): Cursor;
}

/** Builds the options of an infinite query over a `{ items, nextCursor }` list. */
export function buildPagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
  };
}

/** For lists of bounded size that are needed whole. */
export async function fetchAllPages<Item>(
  fetchPage: (query: PageQuery) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function listPagedItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Returns undefined for a list that is not loaded, which leaves it uncached. */
export function updatePages<Item>(
  data: PagedData<Item> | undefined,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): PagedData<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, pageIndex) => ({
        ...page,
        items: updateItems(page.items, pageIndex),
      })),
    }
  );
}

export function updateFirstPage<Item>(
  data: PagedData<Item> | undefined,
  updateItems: (items: Item[]) => Item[],
): PagedData<Item> | undefined {
  return updatePages(data, (items, pageIndex) =>
    pageIndex === 0 ? updateItems(items) : items,
  );
}
