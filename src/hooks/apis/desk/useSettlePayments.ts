import { useMutation } from '@tanstack/react-query';

import type { SettlePaymentsBody } from '@/api/generated/api.schemas';
import { settlePayments } from '@/api/generated/desk';

export function useSettlePayments(clubId: string) {
  return useMutation({
    mutationFn: (body: SettlePaymentsBody) => settlePayments(clubId, body),
    meta: { errorToast: false },
  });
}
