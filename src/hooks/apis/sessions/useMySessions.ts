import { useQuery } from '@tanstack/react-query';

import { listMySessions } from '@/api/generated/sessions';

import { MAX_PAGE_SIZE } from '../usePagedQuery';

/** The upcoming sessions in which the user has joined, holds spots or is on the waitlist. */
export function useMySessions() {
  return useQuery({
    queryKey: ['mySessions'],
    queryFn: async () => (await listMySessions({ limit: MAX_PAGE_SIZE })).items,
    meta: { persist: true },
  });
}
