import { listMemberRewardEntries } from '@/api/generated/members';

import { usePagedQuery } from '../usePagedQuery';

export function useMemberRewardEntries(clubId: string, userId: string) {
  return usePagedQuery({
    queryKey: ['memberRewardEntries', clubId, userId],
    fetchPage: (cursor) => listMemberRewardEntries(clubId, userId, { cursor }),
  });
}
