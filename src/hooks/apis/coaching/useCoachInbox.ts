import { listCoachInbox } from '@/api/generated/coach-requests';

import { usePagedQuery } from '../usePagedQuery';

export function useCoachInbox() {
  return usePagedQuery({
    queryKey: ['coachInbox'],
    fetchPage: (cursor) => listCoachInbox({ cursor }),
    meta: { persist: true },
  });
}
