import { useQuery } from '@tanstack/react-query';

import { getMemberCounts } from '@/api/generated/members';

export function useMemberCounts(clubId: string) {
  return useQuery({
    queryKey: ['memberCounts', clubId],
    queryFn: () => getMemberCounts(clubId),
    meta: { persist: true },
  });
}
