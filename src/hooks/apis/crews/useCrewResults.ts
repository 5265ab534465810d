import { listCrewResults } from '@/api/generated/crews';

import { usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 20;

export function useCrewResults(crewId: string) {
  return usePagedQuery({
    queryKey: ['crews', crewId, 'results'],
    fetchPage: (cursor) => listCrewResults(crewId, { cursor, limit: PAGE_SIZE }),
    meta: { persist: true },
  });
}
