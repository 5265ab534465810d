import { useMutation } from '@tanstack/react-query';

import type { CancelSessionBody } from '@/api/generated/api.schemas';
import { cancelSession } from '@/api/generated/sessions';

export function useCancelSession(sessionId: string) {
  return useMutation({
    mutationFn: (body: CancelSessionBody) => cancelSession(sessionId, body),
    meta: { errorToast: false },
  });
}
