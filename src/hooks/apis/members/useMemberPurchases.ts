import { listMemberPurchases } from '@/api/generated/members';

import { usePagedQuery } from '../usePagedQuery';

export function useMemberPurchases(clubId: string, userId: string) {
  return usePagedQuery({
    queryKey: ['memberPurchases', clubId, userId],
    fetchPage: (cursor) => listMemberPurchases(clubId, userId, { cursor }),
  });
}
