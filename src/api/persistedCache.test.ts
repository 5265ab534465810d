import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from './persistedCache';
import { createQueryClient } from './queryClient';

const queryKey = ['bookings'];
const meta = { persist: true };

async function createClientWithData(data: unknown, queryMeta: { persist?: boolean } = meta) {
  const queryClient = createQueryClient();
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta: queryMeta });
  return queryClient;
}

function saveCache(queryClient: QueryClient, isSignedIn = true) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions('user-1', () => isSignedIn),
  });
}

async function restoreData(userId = 'user-1') {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions(userId, () => true) });
  return queryClient.getQueryData(queryKey);
}

test('restores a query that opted in', async () => {
  await saveCache(await createClientWithData(['booking-1']));

  expect(await restoreData()).toEqual(['booking-1']);
});

test('omits a query that did not opt in', async () => {
  await saveCache(await createClientWithData(['booking-1'], {}));

  expect(await restoreData()).toBeUndefined();
});

test("does not restore another account's cache", async () => {
  await saveCache(await createClientWithData(['booking-1']));

  expect(await restoreData('user-2')).toBeUndefined();
});

test('writes nothing after sign-out', async () => {
  await saveCache(await createClientWithData(['booking-1']), false);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keeps the data of a failed refetch but not its error', async () => {
  const queryClient = await createClientWithData(['booking-1']);
  const queryFn = () => Promise.reject({ config: { headers: { Authorization: 'Bearer secret' } } });
  await queryClient.prefetchQuery({ queryKey, queryFn, meta, staleTime: 0 });

  await saveCache(queryClient);

  expect(await restoreData()).toEqual(['booking-1']);
  expect(await AsyncStorage.getItem('query-cache:user-1')).not.toContain('secret');
});

test('keeps the first three pages of a paged list', async () => {
  await saveCache(
    await createClientWithData({ pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] }),
  );

  expect(await restoreData()).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test('omits the older of two queries that do not both fit in the cache', async () => {
  const queryClient = await createClientWithData(['booking-1']);
  queryClient.setQueryDefaults(['queue'], { meta });
  queryClient.setQueryData(['queue', 'old'], 'a'.repeat(600_000), { updatedAt: Date.now() + 1 });
  queryClient.setQueryData(['queue', 'new'], 'b'.repeat(600_000), { updatedAt: Date.now() + 2 });

  await saveCache(queryClient);

  const { clientState } = JSON.parse((await AsyncStorage.getItem('query-cache:user-1')) ?? '');
  expect(clientState.queries).toMatchObject([{ queryKey: ['queue', 'new'] }, { queryKey }]);
});
