import { listClubSessions } from '@/api/generated/sessions';

import { usePagedQuery } from '../usePagedQuery';
import { isFilterEmpty, type SessionFilter } from './sessionFilter';

export function useClubSessions(clubId: string, filter: SessionFilter = {}) {
  return usePagedQuery({
    queryKey: ['clubSessions', clubId, filter],
    fetchPage: (cursor) => listClubSessions(clubId, { ...filter, cursor }),
    meta: { persist: isFilterEmpty(filter) },
  });
}
