import { useMutation } from '@tanstack/react-query';

import type { CreateCourtBody } from '@/api/generated/api.schemas';
import { createCourt } from '@/api/generated/courts';

export function useCreateCourt(clubId: string) {
  return useMutation({
    mutationFn: (body: CreateCourtBody) => createCourt(clubId, body),
    meta: { errorToast: false },
  });
}
