import { listMyGames } from '@/api/generated/games';

import { usePagedQuery } from '../usePagedQuery';

export function useGames() {
  return usePagedQuery({
    queryKey: ['games'],
    fetchPage: (cursor) => listMyGames({ cursor }),
    meta: { persist: true },
  });
}
