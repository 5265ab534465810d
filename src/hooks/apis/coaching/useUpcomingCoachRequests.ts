import { useQuery } from '@tanstack/react-query';

import { listMyCoachRequests } from '@/api/generated/coach-requests';

import { MAX_PAGE_SIZE } from '../usePagedQuery';

/** Earliest first. */
export function useUpcomingCoachRequests() {
  return useQuery({
    queryKey: ['myCoachRequests', 'upcoming'],
    queryFn: async () =>
      (await listMyCoachRequests({ scope: 'upcoming', limit: MAX_PAGE_SIZE })).items,
    meta: { persist: true },
  });
}
