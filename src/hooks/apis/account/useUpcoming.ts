import { useQuery } from '@tanstack/react-query';

import { listMyUpcoming } from '@/api/generated/account';

/** Each item gets a reminder, and iOS keeps at most 64 scheduled notifications. */
const ITEM_LIMIT = 50;

/** The user's next bookings, sessions and lessons. */
export function useUpcoming() {
  return useQuery({
    queryKey: ['upcoming'],
    queryFn: async () => (await listMyUpcoming({ limit: ITEM_LIMIT })).items,
  });
}
