import type { SearchAvailabilityParams } from '@/api/generated/api.schemas';
import { searchAvailability } from '@/api/generated/availability';
import { useSearchArea } from '@/hooks/useSearchArea';

import { usePagedQuery } from '../usePagedQuery';

const CLUBS_PER_REQUEST = 20;
/** Bounds a search that finds nothing, because a nearby search continues through every club. */
const MAX_REQUESTS_PER_PAGE = 5;

export type CourtSearchCriteria = { date: string; startTime: string; minutes: number };

/** A response omits the clubs with no free court, so it can be empty and still have a cursor. */
async function fetchNonEmptyPage(params: SearchAvailabilityParams) {
  let page = await searchAvailability(params);
  for (let requestCount = 1; requestCount < MAX_REQUESTS_PER_PAGE; requestCount += 1) {
    if (page.items.length > 0 || !page.nextCursor) break;
    page = await searchAvailability({ ...params, cursor: page.nextCursor });
  }
  return page;
}

/** A free court at each club of the search area. The query is disabled until there is an area. */
export function useCourtSearch(criteria: CourtSearchCriteria) {
  const { area, areaKey } = useSearchArea();
  return usePagedQuery({
    queryKey: ['courtSearch', areaKey, criteria],
    fetchPage: (cursor) =>
      fetchNonEmptyPage({ ...area, ...criteria, limit: CLUBS_PER_REQUEST, cursor }),
    enabled: area !== null,
  });
}
