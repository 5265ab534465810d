import { listMyBookings } from '@/api/generated/bookings';

import { usePagedQuery } from '../usePagedQuery';

export const PAST_BOOKINGS_KEY = ['myBookings', 'past'];

export function usePastBookings() {
  return usePagedQuery({
    queryKey: PAST_BOOKINGS_KEY,
    fetchPage: (cursor) => listMyBookings({ scope: 'past', cursor }),
    meta: { persist: true },
  });
}
