import { useQuery } from '@tanstack/react-query';

import { getClubToday } from '@/api/generated/schedule';

const REFRESH_INTERVAL_MS = 30_000;

/** The key starts with "queue" so that a queue event refreshes the live session's counts. */
export function useClubToday(clubId: string, isVisible: boolean) {
  return useQuery({
    queryKey: ['queue', 'clubToday', clubId],
    queryFn: () => getClubToday(clubId),
    subscribed: isVisible,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { persist: true },
  });
}
