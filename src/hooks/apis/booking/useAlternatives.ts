import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CreateBookingBody } from '@/api/generated/api.schemas';
import { listCourtAlternatives } from '@/api/generated/availability';

export function useAlternatives({ courtId, start, end }: CreateBookingBody) {
  return useQuery({
    queryKey: ['alternatives', courtId, start, end],
    queryFn: async () => (await listCourtAlternatives(courtId, { start, end })).items,
    placeholderData: keepPreviousData,
    // A cached response can include the time that was just taken.
    gcTime: 0,
  });
}
