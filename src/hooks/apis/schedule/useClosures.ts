import { listClosures } from '@/api/generated/closures';

import { usePagedQuery } from '../usePagedQuery';

export function useClosures(clubId: string) {
  return usePagedQuery({
    queryKey: ['closures', clubId],
    fetchPage: (cursor) => listClosures(clubId, { cursor }),
  });
}
