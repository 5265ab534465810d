import { useMutation } from '@tanstack/react-query';

import type { UpdateCourtBody } from '@/api/generated/api.schemas';
import { updateCourt } from '@/api/generated/courts';

export function useUpdateCourt(courtId: string) {
  return useMutation({
    mutationFn: (body: UpdateCourtBody) => updateCourt(courtId, body),
    meta: { errorToast: false },
  });
}
