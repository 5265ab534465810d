import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';

interface Page<TItem> {
  items: TItem[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<TItem> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<Page<TItem>>;
  enabled?: boolean;
  meta?: QueryMeta;
}

function flattenPages<TItem>({ pages }: InfiniteData<Page<TItem>>): TItem[] {
  return pages.flatMap((page) => page.items);
}

/** Queries a cursor-paged list. `data` holds the items of every page loaded so far. */
export function usePagedQuery<TItem>({ fetchPage, ...options }: PagedQueryOptions<TItem>) {
  return useInfiniteQuery({
    ...options,
    // A stored first-page parameter is null, because JSON has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<TItem>,
  });
}
