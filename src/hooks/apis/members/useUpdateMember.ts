import { useMutation } from '@tanstack/react-query';

import type { UpdateMemberBody } from '@/api/generated/api.schemas';
import { updateMember } from '@/api/generated/members';

export function useUpdateMember(clubId: string, userId: string) {
  return useMutation({
    mutationFn: (body: UpdateMemberBody) => updateMember(clubId, userId, body),
    meta: { errorToast: false },
  });
}
