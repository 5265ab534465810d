import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorText } from '@/api/errorText';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonVariant } from './Skeleton';

/** The part of a TanStack query result that decides which state to draw. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

type QueryFallbackProps<Data> = {
  query: QueryState<Data>;
  skeleton?: SkeletonVariant;
  /** Draws each state as a small card, for one section of a screen. */
  compact?: boolean;
};

/** The state of a query that has no data: offline, failed or loading. */
export function QueryFallback<Data>({ query, skeleton, compact }: QueryFallbackProps<Data>) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        compact={compact}
        icon="cloud-off-outline"
        title="Not available offline"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyState
        compact={compact}
        icon="alert-circle-outline"
        title="Couldn't load this"
        message={getErrorText(query.error)}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton variant={skeleton ?? (compact ? 'row' : 'list')} />;
}

type QueryViewProps<Data> = QueryFallbackProps<Data> & { children: (data: Data) => ReactNode };

/** Renders a query's data, cached data included, or its fallback state. */
export function QueryView<Data>({ children, ...props }: QueryViewProps<Data>) {
  const { data } = props.query;
  return data === undefined ? <QueryFallback {...props} /> : children(data);
}
