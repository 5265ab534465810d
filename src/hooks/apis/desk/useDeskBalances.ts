import type { ListDeskBalancesSettlement } from '@/api/generated/api.schemas';
import { listDeskBalances } from '@/api/generated/desk';

import { usePagedQuery } from '../usePagedQuery';

export function useDeskBalances(
  clubId: string,
  settlement: ListDeskBalancesSettlement,
  search: string,
) {
  return usePagedQuery({
    queryKey: ['deskBalances', clubId, settlement, search],
    fetchPage: (cursor) => listDeskBalances(clubId, { settlement, search, cursor }),
  });
}
