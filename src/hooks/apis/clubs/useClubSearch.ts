import { searchClubs } from '@/api/generated/clubs';
import { useSearchArea } from '@/hooks/useSearchArea';

import { usePagedQuery } from '../usePagedQuery';

/** The clubs of the search area. The query is disabled until there is an area. */
export function useClubSearch() {
  const { area, areaKey } = useSearchArea();
  return usePagedQuery({
    queryKey: ['clubSearch', areaKey],
    fetchPage: (cursor) => searchClubs({ ...area, cursor }),
    enabled: area !== null,
    meta: { persist: true },
  });
}
