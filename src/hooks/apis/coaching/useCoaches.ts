import { listCoaches } from '@/api/generated/coaches';

import { usePagedQuery } from '../usePagedQuery';

export function useCoaches(clubId: string) {
  return usePagedQuery({
    queryKey: ['coaches', clubId],
    fetchPage: (cursor) => listCoaches(clubId, { cursor }),
    meta: { persist: true },
  });
}
