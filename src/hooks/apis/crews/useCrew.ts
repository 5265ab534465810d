import { useQuery } from '@tanstack/react-query';
import { startOfMonth } from 'date-fns';

import { getCrew } from '@/api/generated/crews';
import { getServerNow } from '@/api/serverClock';

export type StandingsPeriod = 'allTime' | 'thisMonth';

/** A crew has no timezone, so its month is the one on the phone's calendar. */
export function useCrew(crewId: string, period: StandingsPeriod = 'allTime') {
  const since = period === 'thisMonth' ? startOfMonth(getServerNow()).toISOString() : undefined;
  return useQuery({
    queryKey: ['crews', crewId, { since }],
    queryFn: () => getCrew(crewId, { since }),
    meta: { persist: true },
  });
}
