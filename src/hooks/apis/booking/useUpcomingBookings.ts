import { useQuery } from '@tanstack/react-query';

import { listMyBookings } from '@/api/generated/bookings';

import { MAX_PAGE_SIZE } from '../usePagedQuery';

const HOLD_POLL_INTERVAL_MS = 15_000;

export const UPCOMING_BOOKINGS_KEY = ['myBookings', 'upcoming'];

/** Earliest first. It polls while it lists a hold, because a hold expires without an event. */
export function useUpcomingBookings() {
  return useQuery({
    queryKey: UPCOMING_BOOKINGS_KEY,
    queryFn: async () => (await listMyBookings({ scope: 'upcoming', limit: MAX_PAGE_SIZE })).items,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'pending') ? HOLD_POLL_INTERVAL_MS : false,
    meta: { persist: true },
  });
}
