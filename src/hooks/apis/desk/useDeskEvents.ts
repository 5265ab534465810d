import { listDeskEvents } from '@/api/generated/desk';

import { usePagedQuery } from '../usePagedQuery';

export function useDeskEvents(clubId: string) {
  return usePagedQuery({
    queryKey: ['deskEvents', clubId],
    fetchPage: (cursor) => listDeskEvents(clubId, { cursor }),
  });
}
