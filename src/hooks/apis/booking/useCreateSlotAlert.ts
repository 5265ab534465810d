import { useMutation } from '@tanstack/react-query';

import type { CreateSlotAlertBody } from '@/api/generated/api.schemas';
import { createSlotAlert } from '@/api/generated/slot-alerts';

export function useCreateSlotAlert() {
  return useMutation({
    mutationFn: (body: CreateSlotAlertBody) => createSlotAlert(body),
    meta: { errorToast: false },
  });
}
