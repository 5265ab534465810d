import { useMutation } from '@tanstack/react-query';

import { leaveClub } from '@/api/generated/clubs';

export function useLeaveClub(clubId: string) {
  return useMutation({ mutationFn: () => leaveClub(clubId), meta: { errorToast: false } });
}
