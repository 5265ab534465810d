import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';

import type { PageReceipt } from '@/api/generated/api.schemas';
import { getReceipt } from '@/api/generated/receipts';

import { MY_RECEIPTS_QUERY_KEY } from './useMyReceipts';

export function getReceiptQueryKey(receiptId: string) {
  return ['receipt', receiptId];
}

/** Starts from the receipt list's copy, so every listed receipt also opens offline. */
export function useReceipt(receiptId: string) {
  const listState =
    useQueryClient().getQueryState<InfiniteData<PageReceipt>>(MY_RECEIPTS_QUERY_KEY);
  return useQuery({
    queryKey: getReceiptQueryKey(receiptId),
    queryFn: () => getReceipt(receiptId),
    initialData: () =>
      listState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === receiptId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}
