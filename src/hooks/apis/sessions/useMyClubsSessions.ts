import { useQuery } from '@tanstack/react-query';

import { searchSessions } from '@/api/generated/sessions';

/** The next `limit` sessions of the user's clubs. */
export function useMyClubsSessions(limit: number) {
  return useQuery({
    queryKey: ['myClubsSessions', limit],
    queryFn: async () => (await searchSessions({ limit })).items,
    meta: { persist: true },
  });
}
