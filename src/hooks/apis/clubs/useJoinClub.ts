import { useMutation } from '@tanstack/react-query';

import { joinClub } from '@/api/generated/clubs';

export function useJoinClub(clubId: string) {
  return useMutation({ mutationFn: () => joinClub(clubId) });
}
