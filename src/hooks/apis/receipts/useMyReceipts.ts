import { listMyReceipts } from '@/api/generated/receipts';

import { usePagedQuery } from '../usePagedQuery';

export const MY_RECEIPTS_QUERY_KEY = ['myReceipts'];

export function useMyReceipts() {
  return usePagedQuery({
    queryKey: MY_RECEIPTS_QUERY_KEY,
    fetchPage: (cursor) => listMyReceipts({ cursor }),
    meta: { persist: true },
  });
}
