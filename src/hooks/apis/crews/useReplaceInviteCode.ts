import { useMutation } from '@tanstack/react-query';

import { replaceInviteCode } from '@/api/generated/crews';

export function useReplaceInviteCode(crewId: string) {
  return useMutation({ mutationFn: () => replaceInviteCode(crewId), meta: { errorToast: false } });
}
