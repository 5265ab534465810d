import { useQuery } from '@tanstack/react-query';

import { getMember } from '@/api/generated/members';

export function useMember(clubId: string, userId: string) {
  return useQuery({
    queryKey: ['member', clubId, userId],
    queryFn: () => getMember(clubId, userId),
  });
}
