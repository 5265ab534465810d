import { useMutation, useQueryClient } from '@tanstack/react-query';

import { isConnectionError } from '@/api/errorText';
import type { CreateCheckoutBody } from '@/api/generated/api.schemas';
import { createCheckout } from '@/api/generated/checkout';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/helpers/haptics';

import { getReceiptQueryKey } from '../receipts/useReceipt';
import { QUOTE_QUERY_KEY } from './useCheckoutQuote';

export function useCreateCheckout() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: CreateCheckoutBody) => createCheckout(body),
    meta: { errorToast: false },
    onSuccess: (receipt) => {
      playSuccessHaptic();
      queryClient.setQueryData(getReceiptQueryKey(receipt.id), receipt);
    },
    // A failed request may still have started a payment, and the quote tells whether it did.
    onError: async (error) => {
      const refetch = queryClient.invalidateQueries({ queryKey: QUOTE_QUERY_KEY });
      if (isConnectionError(error)) return;
      await refetch;
      playErrorHaptic();
    },
  });
}
