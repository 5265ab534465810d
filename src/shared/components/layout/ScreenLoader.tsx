import type { ReactNode } from 'react';

import { QueryFallback, type QueryState } from '../feedback/QueryView';
import type { SkeletonVariant } from '../feedback/Skeleton';
import { Screen, type ScreenProps } from './Screen';

type ScreenLoaderProps<Data> = Pick<ScreenProps, 'title' | 'subtitle' | 'header'> & {
  query: QueryState<Data>;
  skeleton?: SkeletonVariant;
  children: (data: Data) => ReactNode;
};

/** For a screen or form that needs its data first: `children` renders the whole screen. */
export function ScreenLoader<Data>(props: ScreenLoaderProps<Data>) {
  const { query, skeleton = 'detail', children, ...headerProps } = props;
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen {...headerProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
