import { useQuery } from '@tanstack/react-query';

import { getCoach } from '@/api/generated/coaches';

export function useCoach(coachId: string) {
  return useQuery({ queryKey: ['coach', coachId], queryFn: () => getCoach(coachId) });
}
