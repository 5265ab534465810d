import { listMyRewardEntries } from '@/api/generated/rewards';

import { usePagedQuery } from '../usePagedQuery';

export function useMyRewardEntries(clubId: string) {
  return usePagedQuery({
    queryKey: ['myRewardEntries', clubId],
    fetchPage: (cursor) => listMyRewardEntries(clubId, { cursor }),
    meta: { persist: true },
  });
}
