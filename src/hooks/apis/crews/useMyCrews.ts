import { listMyCrews } from '@/api/generated/crews';

import { usePagedQuery } from '../usePagedQuery';

export function useMyCrews() {
  return usePagedQuery({
    queryKey: ['me', 'crews'],
    fetchPage: (cursor) => listMyCrews({ cursor }),
    meta: { persist: true },
  });
}
