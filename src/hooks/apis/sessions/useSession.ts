import { useQuery } from '@tanstack/react-query';

import { getSession } from '@/api/generated/sessions';

/** Other players' joins change the spots left without an event for this user. */
const REFETCH_INTERVAL_MS = 15_000;

export function useSession(sessionId: string) {
  return useQuery({
    queryKey: ['sessions', sessionId],
    queryFn: () => getSession(sessionId),
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchOnMount: 'always',
    meta: { persist: true },
  });
}
