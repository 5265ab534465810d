import { useMutation } from '@tanstack/react-query';

import type { AdjustPointsBody } from '@/api/generated/api.schemas';
import { adjustMemberPoints } from '@/api/generated/members';

export function useAdjustPoints(clubId: string, userId: string) {
  return useMutation({
    mutationFn: (body: AdjustPointsBody) => adjustMemberPoints(clubId, userId, body),
    meta: { errorToast: false },
  });
}
