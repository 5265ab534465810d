import { useMutation } from '@tanstack/react-query';

import type { SessionEntry } from '@/api/generated/api.schemas';
import { cancelSessionEntry, releaseSessionEntry } from '@/api/generated/sessions';

/** Cancels the entry, or releases it with no refund once it can no longer be cancelled. */
export function useLeaveSession() {
  return useMutation({
    mutationFn: ({ id, canRelease }: SessionEntry) =>
      canRelease ? releaseSessionEntry(id) : cancelSessionEntry(id),
    meta: { errorToast: false },
  });
}
