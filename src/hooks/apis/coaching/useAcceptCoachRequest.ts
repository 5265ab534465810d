import { useMutation } from '@tanstack/react-query';

import { acceptCoachRequest } from '@/api/generated/coach-requests';

export function useAcceptCoachRequest(requestId: string) {
  return useMutation({ mutationFn: () => acceptCoachRequest(requestId) });
}
