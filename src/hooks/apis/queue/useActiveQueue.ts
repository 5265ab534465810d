import { useQuery } from '@tanstack/react-query';

import { getActiveQueue } from '@/api/generated/queue';

/** No event announces that check-in has opened, or that a game is running long. */
const POLL_INTERVAL_MS = 60_000;

/** The queue that the user is in or can check in to; `data` is null when there is none. */
export function useActiveQueue() {
  return useQuery({
    queryKey: ['queue', 'active'],
    queryFn: async ({ signal }) => (await getActiveQueue({ signal })).queue,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}
