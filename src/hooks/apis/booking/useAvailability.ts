import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getClubAvailability } from '@/api/generated/availability';

const POLL_INTERVAL_MS = 15_000;

/**
 * A club's grid for `date`, or for the club's today. The previous date stays as placeholder data
 * while another loads, so the grid keeps its scroll position.
 */
export function useAvailability(clubId: string, date: string | undefined) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['availability', clubId, date],
    queryFn: () => getClubAvailability(clubId, { date }),
    placeholderData: keepPreviousData,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}
