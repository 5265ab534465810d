import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getSchedule } from '@/api/generated/schedule';

const POLL_INTERVAL_MS = 15_000;

export function useSchedule(clubId: string, date: string) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['schedule', clubId, date],
    queryFn: () => getSchedule(clubId, { date }),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}
