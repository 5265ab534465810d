import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_PAGE_COUNT = 3;
/** In characters. Android cannot read an AsyncStorage value larger than 2 MB of UTF-8. */
const MAX_CACHE_LENGTH = 1_000_000;

function getStorageKey(userId: string): string {
  return `query-cache:${userId}`;
}

/** A query whose last refetch failed is persisted with its previous data. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return meta?.persist === true && state.data !== undefined && isRecent;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function limitLength<Item extends { state: { dataUpdatedAt: number } }>(queries: Item[]): Item[] {
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const keptQueries: Item[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      keptQueries.push(query);
      totalLength += length;
    }
  }
  return keptQueries;
}

/** Omits errors, because an axios error holds the request's auth token and coordinates. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      // The server may change while the app is closed, however briefly.
      isInvalidated: true,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({
    ...client,
    clientState: { queries: limitLength(queries), mutations: [] },
  });
}

/** Returns the options that keep one account's `meta.persist` queries in AsyncStorage. */
export function createPersistOptions(
  userId: string,
  isActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    serialize: serializeClient,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can be due after the account's cache was closed or removed.
      setItem: (key, value) => (isActive() ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  return {
    persister,
    maxAge: MAX_AGE_MS,
    // Response shapes can change between app versions.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

export function removePersistedCache(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
