import { useMutation } from '@tanstack/react-query';

import { removeSessionEntry } from '@/api/generated/sessions';

export function useRemoveSessionEntry() {
  return useMutation({
    mutationFn: (entryId: string) => removeSessionEntry(entryId),
    meta: { errorToast: false },
  });
}
