import { useQuery } from '@tanstack/react-query';

import type { GetCheckoutQuoteParams, Quote } from '@/api/generated/api.schemas';
import { getCheckoutQuote } from '@/api/generated/checkout';
import { getServerNow } from '@/api/serverClock';

export const QUOTE_QUERY_KEY = ['checkoutQuote'];
const POLL_INTERVAL_MS = 1_500;

/** Only the server knows whether a payment finished or a hold ended, so both cause a refetch. */
function getRefetchInterval(quote: Quote | undefined): number | false {
  if (quote?.paymentStatus === 'started') return POLL_INTERVAL_MS;
  if (quote?.state !== 'held' || quote.expiresAt === null) return false;
  return Math.max(POLL_INTERVAL_MS, Date.parse(quote.expiresAt) - getServerNow());
}

export function useCheckoutQuote({ targetType, targetId }: GetCheckoutQuoteParams) {
  return useQuery({
    queryKey: [...QUOTE_QUERY_KEY, targetType, targetId],
    queryFn: () => getCheckoutQuote({ targetType, targetId }),
    // A reopened checkout must not show the price or the state that it had before.
    gcTime: 0,
    refetchInterval: ({ state }) => getRefetchInterval(state.data),
  });
}
