import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getQueue } from '@/api/generated/queue';

const POLL_INTERVAL_MS = 3_000;

export function getQueueKey(sessionId: string) {
  return ['queue', sessionId];
}

/** The event stream refetches this query on every change. Polling covers a stream that has stalled. */
export function useQueue(sessionId: string) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getQueueKey(sessionId),
    queryFn: ({ signal }) => getQueue(sessionId, { signal }),
    staleTime: 0,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}
