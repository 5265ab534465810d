import { searchSessions } from '@/api/generated/sessions';
import { useSearchArea } from '@/hooks/useSearchArea';

import { usePagedQuery } from '../usePagedQuery';
import { isFilterEmpty, type SessionFilter } from './sessionFilter';

/** The sessions of the user's clubs and of the search area, if there is one. */
export function useSessionSearch(filter: SessionFilter) {
  const { area, areaKey } = useSearchArea();
  return usePagedQuery({
    queryKey: ['sessionSearch', area && areaKey, filter],
    fetchPage: (cursor) => searchSessions({ ...area, ...filter, cursor }),
    meta: { persist: isFilterEmpty(filter) },
  });
}
