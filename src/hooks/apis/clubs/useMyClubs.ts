import { useQuery } from '@tanstack/react-query';

import { listMyClubs } from '@/api/generated/clubs';

import { MAX_PAGE_SIZE } from '../usePagedQuery';

export function useMyClubs() {
  return useQuery({
    queryKey: ['myClubs'],
    queryFn: async () => (await listMyClubs({ limit: MAX_PAGE_SIZE })).items,
    meta: { persist: true },
  });
}
