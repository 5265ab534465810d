import { useQuery } from '@tanstack/react-query';

import { listMyClubs } from '@/api/generated/clubs';

const MAX_PAGE_SIZE = 100;

export function useMyClubs() {
  return useQuery({
    queryKey: ['myClubs'],
    queryFn: async () => (await listMyClubs({ limit: MAX_PAGE_SIZE })).items,
    meta: { persist: true },
  });
}
