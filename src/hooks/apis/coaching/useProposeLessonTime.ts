import { useMutation } from '@tanstack/react-query';

import type { ProposeLessonTimeBody } from '@/api/generated/api.schemas';
import { proposeLessonTime } from '@/api/generated/coach-requests';

export function useProposeLessonTime(requestId: string) {
  return useMutation({
    mutationFn: (body: ProposeLessonTimeBody) => proposeLessonTime(requestId, body),
    meta: { errorToast: false },
  });
}
