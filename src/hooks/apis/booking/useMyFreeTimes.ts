import { useQuery } from '@tanstack/react-query';

import { listMyFreeTimes } from '@/api/generated/availability';
import { useNow } from '@/shared/hooks/useNow';

/** The next free hours at one of the user's clubs. One request serves all of them. */
export function useMyFreeTimes(clubId: string) {
  const now = useNow();
  return useQuery({
    queryKey: ['myFreeTimes'],
    queryFn: () => listMyFreeTimes(),
    // Cached times may have started.
    select: ({ items }) =>
      items.filter((offer) => offer.clubId === clubId && Date.parse(offer.start) > now),
    meta: { persist: true },
  });
}
