import { Fragment, type ReactElement, type ReactNode } from 'react';

import { QueryFallback, type QueryState } from '../feedback/QueryView';
import { PagedList, type PagedListProps } from './PagedList';
import { ScrollContent } from './ScrollContent';
import { SectionLabel } from './SectionHeader';

type UpcomingAndPastListProps<Item> = {
  upcoming: QueryState<Item[]>;
  past: PagedListProps<Item>['query'];
  renderUpcoming: (item: Item) => ReactNode;
  renderPast: (item: Item) => ReactNode;
  onRefresh: () => Promise<unknown>;
  empty: ReactElement;
  /** Drawn between the two sections, unless `empty` is shown. */
  children: ReactNode;
  /** True when `children` lists items of its own, which suppresses `empty`. */
  hasOtherItems?: boolean;
};

/** Every upcoming item, followed by the paged history. */
export function UpcomingAndPastList<Item extends { id: string }>(
  props: UpcomingAndPastListProps<Item>,
) {
  const { upcoming, past, renderUpcoming, renderPast, onRefresh, empty, children } = props;

  if (upcoming.data === undefined) {
    return (
      <ScrollContent>
        <QueryFallback query={{ ...upcoming, refetch: onRefresh }} />
      </ScrollContent>
    );
  }

  const hasUpcomingItems = upcoming.data.length > 0;
  const isEmpty = !hasUpcomingItems && !past.data?.pages[0]?.items.length && !props.hasOtherItems;
  const header = (
    <>
      {hasUpcomingItems && <SectionLabel title="Upcoming" />}
      {upcoming.data.map((item) => (
        <Fragment key={item.id}>{renderUpcoming(item)}</Fragment>
      ))}
      {children}
    </>
  );

  return (
    <PagedList
      query={past}
      header={!isEmpty && header}
      getKey={({ id }) => id}
      getSectionLabel={() => 'Past'}
      renderItem={renderPast}
      empty={isEmpty ? empty : undefined}
      onRefresh={onRefresh}
    />
  );
}
