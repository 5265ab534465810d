import { useQuery } from '@tanstack/react-query';

import { listCurrencies } from '@/api/generated/clubs';

export function useCurrencies() {
  return useQuery({
    queryKey: ['currencies'],
    queryFn: () => listCurrencies(),
    staleTime: 'static',
  });
}
