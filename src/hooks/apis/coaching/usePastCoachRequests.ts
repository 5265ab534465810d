import { listMyCoachRequests } from '@/api/generated/coach-requests';

import { usePagedQuery } from '../usePagedQuery';

export function usePastCoachRequests() {
  return usePagedQuery({
    queryKey: ['myCoachRequests', 'past'],
    fetchPage: (cursor) => listMyCoachRequests({ scope: 'past', cursor }),
    meta: { persist: true },
  });
}
