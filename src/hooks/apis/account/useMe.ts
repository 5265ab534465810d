import { useQuery } from '@tanstack/react-query';

import { getMe } from '@/api/generated/account';

export const ME_QUERY_KEY = ['me'];

export function useMe() {
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: () => getMe(), meta: { persist: true } });
}
