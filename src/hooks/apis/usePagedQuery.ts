import { useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';

/** The largest `limit` that the server accepts. */
export const MAX_PAGE_SIZE = 100;

interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<TPage> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<TPage>;
  enabled?: boolean;
  meta?: QueryMeta;
}

/** Queries a cursor-paged list. `PagedList` renders the result. */
export function usePagedQuery<TPage extends Page>({
  fetchPage,
  ...options
}: PagedQueryOptions<TPage>) {
  return useInfiniteQuery({
    ...options,
    // A stored first-page parameter is null, because JSON has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
}
