import { useQuery } from '@tanstack/react-query';

import { getCoachRequest } from '@/api/generated/coach-requests';

export function useCoachRequest(requestId: string) {
  return useQuery({
    queryKey: ['coachRequest', requestId],
    queryFn: () => getCoachRequest(requestId),
    meta: { persist: true },
  });
}
