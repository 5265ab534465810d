import { searchAvailability } from '@/api/generated/availability';
import { useSearchArea } from '@/hooks/useSearchArea';

import { usePagedQuery } from '../usePagedQuery';

const CLUBS_PER_PAGE = 20;

export type CourtSearchCriteria = { date: string; startTime: string; minutes: number };

/** A free court at each club of the search area. The query is disabled until there is an area. */
export function useCourtSearch(criteria: CourtSearchCriteria) {
  const { area, areaKey } = useSearchArea();
  return usePagedQuery({
    queryKey: ['courtSearch', areaKey, criteria],
    fetchPage: (cursor) =>
      searchAvailability({ ...area, ...criteria, limit: CLUBS_PER_PAGE, cursor }),
    enabled: area !== null,
  });
}
