import { useQuery } from '@tanstack/react-query';

import { getDeskTotals } from '@/api/generated/desk';

export function useDeskTotals(clubId: string) {
  return useQuery({ queryKey: ['deskTotals', clubId], queryFn: () => getDeskTotals(clubId) });
}
