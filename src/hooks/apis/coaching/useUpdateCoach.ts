import { useMutation } from '@tanstack/react-query';

import type { UpdateCoachBody } from '@/api/generated/api.schemas';
import { updateCoach } from '@/api/generated/coaches';

export function useUpdateCoach(coachId: string) {
  return useMutation({ mutationFn: (body: UpdateCoachBody) => updateCoach(coachId, body) });
}
