import { useQuery } from '@tanstack/react-query';

import { listClubFreeTimes } from '@/api/generated/availability';

/** The next free hours at any club, all on one day. */
export function useClubFreeTimes(clubId: string) {
  return useQuery({
    queryKey: ['clubFreeTimes', clubId],
    queryFn: async () => (await listClubFreeTimes(clubId)).items,
  });
}
