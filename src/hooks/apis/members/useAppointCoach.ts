import { useMutation } from '@tanstack/react-query';

import type { AppointCoachBody } from '@/api/generated/api.schemas';
import { appointCoach } from '@/api/generated/coaches';

/** Also changes the rate of an existing coach. */
export function useAppointCoach(clubId: string) {
  return useMutation({
    mutationFn: (body: AppointCoachBody) => appointCoach(clubId, body),
    meta: { errorToast: false },
  });
}
