import { useMutation } from '@tanstack/react-query';

import { activateCourt } from '@/api/generated/courts';

export function useActivateCourt(courtId: string) {
  return useMutation({ mutationFn: () => activateCourt(courtId) });
}
