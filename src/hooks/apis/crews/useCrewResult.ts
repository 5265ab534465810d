import { useQuery } from '@tanstack/react-query';

import { getCrewResult } from '@/api/generated/crews';

/** Never cached, because the form takes its initial values from the first data that it sees. */
export function useCrewResult(resultId: string) {
  return useQuery({
    queryKey: ['crew-results', resultId],
    queryFn: () => getCrewResult(resultId),
    gcTime: 0,
  });
}
