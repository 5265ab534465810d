import { listMyCoachRequests } from '@/api/generated/coach-requests';

import { usePagedQuery } from '../usePagedQuery';

export function useMyCoachRequests() {
  return usePagedQuery({
    queryKey: ['myCoachRequests'],
    fetchPage: (cursor) => listMyCoachRequests({ cursor }),
    meta: { persist: true },
  });
}
