import { useQuery } from '@tanstack/react-query';

import { getClub } from '@/api/generated/clubs';
import { useSearchArea } from '@/hooks/useSearchArea';

export function useClub(clubId: string) {
  const { area } = useSearchArea();
  const position = area && 'lat' in area ? area : undefined;
  return useQuery({
    queryKey: ['clubs', clubId],
    queryFn: () => getClub(clubId, position),
    meta: { persist: true },
  });
}
