import { useMutation } from '@tanstack/react-query';

import { cancelCoachRequest } from '@/api/generated/coach-requests';

export function useCancelCoachRequest(requestId: string) {
  return useMutation({
    mutationFn: () => cancelCoachRequest(requestId),
    meta: { errorToast: false },
  });
}
