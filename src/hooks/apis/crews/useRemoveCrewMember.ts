import { useMutation } from '@tanstack/react-query';

import { removeCrewMember } from '@/api/generated/crews';

export function useRemoveCrewMember(crewId: string) {
  return useMutation({
    mutationFn: (userId: string) => removeCrewMember(crewId, userId),
    meta: { errorToast: false },
  });
}
