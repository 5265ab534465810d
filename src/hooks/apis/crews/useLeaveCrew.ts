import { useMutation } from '@tanstack/react-query';

import { leaveCrew } from '@/api/generated/crews';

export function useLeaveCrew(crewId: string) {
  return useMutation({ mutationFn: () => leaveCrew(crewId), meta: { errorToast: false } });
}
