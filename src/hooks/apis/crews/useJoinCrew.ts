import { useMutation } from '@tanstack/react-query';

import { joinCrew } from '@/api/generated/crews';

export function useJoinCrew() {
  return useMutation({
    mutationFn: (inviteCode: string) => joinCrew({ inviteCode }),
    meta: { errorToast: false },
  });
}
