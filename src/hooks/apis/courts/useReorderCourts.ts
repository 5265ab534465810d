import { useMutation } from '@tanstack/react-query';

import { reorderCourts } from '@/api/generated/courts';

export function useReorderCourts(clubId: string) {
  return useMutation({
    mutationFn: (courtIds: string[]) => reorderCourts(clubId, { courtIds }),
    meta: { errorToast: false },
  });
}
