import { useMutation } from '@tanstack/react-query';

import { declineCoachRequest } from '@/api/generated/coach-requests';

export function useDeclineCoachRequest(requestId: string) {
  return useMutation({
    mutationFn: () => declineCoachRequest(requestId),
    meta: { errorToast: false },
  });
}
