import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { Button } from '../controls/Button';
import { QueryFallback } from '../feedback/QueryView';
import { Spinner } from '../feedback/Skeleton';
import { useReportUpdatedAt } from './screenContext';
import { VirtualList, type VirtualListProps } from './VirtualList';

export type PagedListProps<Item> = Omit<VirtualListProps<Item>, 'items' | 'onEndReached'> & {
  query: UseInfiniteQueryResult<{ pages: { items: Item[] }[] }, unknown>;
};

/** A `VirtualList` over an infinite query, with its loading, error and offline states. */
export function PagedList<Item>({ query, empty, footer, ...listProps }: PagedListProps<Item>) {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  useReportUpdatedAt(query.dataUpdatedAt);

  // After a failed or empty page the end stays in view, and would request page after page.
  const fetchesOnScroll = !query.isFetchNextPageError && Boolean(pages?.at(-1)?.items.length);
  const fetchNextPage = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <VirtualList
      onRefresh={query.refetch}
      {...listProps}
      items={items}
      empty={pages ? empty : <QueryFallback query={query} />}
      onEndReached={fetchesOnScroll ? fetchNextPage : undefined}
      footer={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button variant="tonal" label="Couldn't load more. Retry" onPress={fetchNextPage} />
          )}
          {footer}
        </>
      }
    />
  );
}
