import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { showErrorToast } from '@/shared/helpers/toast';

import { getErrorText } from './errorText';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the phone for offline use. */
      persist?: boolean;
      /** Marks data that comes from the phone, which no server change can outdate. */
      deviceData?: boolean;
    };
    mutationMeta: {
      /** Set to false when the screen shows the failure itself. */
      errorToast?: boolean;
      /** Set to false when the mutation updates the cache itself. */
      invalidate?: boolean;
    };
  }
}

const STALE_TIME_MS = 5_000;

/**
 * Refetches every mounted server query, and marks the others stale. It skips those whose key starts
 * with `excludedKey`.
 */
export function invalidateServerQueries(
  queryClient: QueryClient,
  excludedKey?: string,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta, queryKey }: Query) => !meta?.deviceData && queryKey[0] !== excludedKey,
  });
}

/**
 * Creates a client in which every successful mutation invalidates every server query, so a list
 * shows a change without the mutation naming that list's key.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // A failure shows Retry after one timeout instead of after several.
        retry: false,
        staleTime: STALE_TIME_MS,
        // Offline data must outlive its screen. The persister bounds what is kept between launches.
        gcTime: Infinity,
      },
      // A write fails at once when offline: a queued booking could run hours later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => {
        if (mutation.meta?.invalidate !== false) {
          void invalidateServerQueries(queryClient);
        }
      },
      onError: (error, _variables, _result, mutation) => {
        if (mutation.meta?.errorToast !== false) {
          showErrorToast(getErrorText(error));
        }
        // A conflict means that the screen showed outdated data.
        if (isAxiosError(error) && error.response?.status === 409) {
          void invalidateServerQueries(queryClient);
        }
      },
    }),
  });
  return queryClient;
}
