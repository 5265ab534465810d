import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CreateCoachRequestBody } from '@/api/generated/api.schemas';
import { createCoachRequest } from '@/api/generated/coach-requests';

export function useCreateCoachRequest() {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (body: CreateCoachRequestBody) => createCoachRequest({ id, ...body }),
    meta: { errorToast: false },
  });
}
