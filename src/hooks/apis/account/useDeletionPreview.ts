import { useQuery } from '@tanstack/react-query';

import { getDeletionPreview } from '@/api/generated/account';

/** Never cached, so that the user does not confirm an outdated list. */
export function useDeletionPreview() {
  return useQuery({
    queryKey: ['me', 'deletion-preview'],
    queryFn: () => getDeletionPreview(),
    gcTime: 0,
  });
}
